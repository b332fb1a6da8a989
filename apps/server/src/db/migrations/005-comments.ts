import { type Kysely, sql } from 'kysely';

const commentTables = sql`
  create table comment_aliases (
    id uuid primary key default gen_random_uuid(),
    case_id uuid not null references cases on delete cascade,
    author_id uuid not null references users on delete cascade,
    -- Not a foreign key: set to null, it would merge this alias with the author's anonymous one.
    public_case_id uuid,
    label_number integer not null,
    unique (case_id, label_number)
  );
  create index on comment_aliases (author_id);

  create table comments (
    id uuid primary key,
    serial bigint generated always as identity,
    case_id uuid not null references cases on delete cascade,
    author_id uuid not null references users on delete cascade,
    alias_id uuid not null references comment_aliases on delete cascade,
    body text not null check (char_length(body) between 1 and 1000),
    hidden boolean not null default false,
    report_count integer not null default 0 check (report_count >= 0),
    created_at timestamptz not null
  );
  create index on comments (case_id, serial);
  create index on comments (author_id);
  create index on comments (alias_id);

  create table rules_acceptances (
    user_id uuid primary key references users on delete cascade,
    accepted_at timestamptz not null
  );

  create table blocks (
    id uuid primary key default gen_random_uuid(),
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    -- The block outlives this case, or deleting it would reopen closed_case_id to its owner.
    name_case_id uuid references cases on delete set null,
    name_label text,
    closed_case_id uuid references cases on delete set null,
    created_at timestamptz not null
  );
  create unique index on blocks (blocker_id, name_case_id, coalesce(name_label, ''));
  create index on blocks (blocked_id);
  create index on blocks (name_case_id);
  create index on blocks (closed_case_id);

  create view naming_cases as
    select id, json_build_object(
      'id', id, 'ownerId', owner_id, 'labelNumber', label_number, 'visibility', visibility,
      'nickname', nickname, 'isTextHidden', is_text_hidden
    ) as fields from cases;

  create view comment_sources as
    select comments.*, alias.label_number,
      (select fields from naming_cases where id = comments.case_id) as thread,
      (select fields from naming_cases where id = alias.public_case_id) as public_case
    from comments join comment_aliases alias on alias.id = comments.alias_id;
`;

const moderationTables = sql`
  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    comment_id uuid references comments on delete cascade,
    case_id uuid references cases on delete cascade,
    reason text not null check (char_length(reason) between 1 and 280),
    -- A cleared report stays, so that its account cannot report the same thing again.
    is_cleared boolean not null default false,
    created_at timestamptz not null,
    check (num_nonnulls(comment_id, case_id) = 1),
    unique (comment_id, reporter_id),
    unique (case_id, reporter_id)
  );
  create index on reports (reporter_id);

  create table import_claims (
    case_id uuid not null references cases on delete cascade,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (case_id, user_id)
  );
  create index on import_claims (user_id);

  -- Apart from reports, so that hidden text is still reviewed after its reporters are deleted.
  create table queue_entries (
    serial bigint generated always as identity primary key,
    kind text not null check (kind in ('comment', 'timeline', 'claim')),
    status text not null check (status in ('open', 'hidden')),
    comment_id uuid unique references comments on delete cascade,
    case_id uuid unique references cases on delete cascade,
    check (num_nonnulls(comment_id, case_id) = 1)
  );

  create table posting_bans (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    name_case_id uuid references cases on delete set null,
    name_label text,
    created_at timestamptz not null
  );
  create unique index on posting_bans (name_case_id, coalesce(name_label, ''));
  create index on posting_bans (user_id);

  create table moderation_log (
    serial bigint generated always as identity primary key,
    moderator_id uuid references users on delete set null,
    action text not null,
    case_id uuid references cases on delete set null,
    comment_id uuid references comments on delete set null,
    detail text,
    created_at timestamptz not null
  );
  create index on moderation_log (moderator_id);
  create index on moderation_log (case_id);
  create index on moderation_log (comment_id);
`;

const triggers = sql`
  -- "old" is null in an insert and "new" in a delete, so "is false" holds for counted rows only.
  create function update_comment_count() returns trigger language plpgsql as $$
  declare
    difference integer := (new.hidden is false)::integer - (old.hidden is false)::integer;
  begin
    update cases set comment_count = comment_count + difference
      where id = coalesce(new.case_id, old.case_id) and difference <> 0;
    return null;
  end $$;
  create trigger update_comment_count after insert or delete or update of hidden on comments
    for each row execute function update_comment_count();

  create function update_report_count() returns trigger language plpgsql as $$
  declare
    difference integer := (new.is_cleared is false)::integer - (old.is_cleared is false)::integer;
  begin
    update comments set report_count = report_count + difference
      where id = coalesce(new.comment_id, old.comment_id) and difference <> 0;
    return null;
  end $$;
  create trigger update_report_count after insert or delete or update of is_cleared on reports
    for each row execute function update_report_count();

  -- Deleting a user updates other people's counts in no fixed order, which could deadlock.
  -- Every other write to these tables holds this lock in shared mode.
  create function lock_community() returns trigger language plpgsql as $$
  begin
    perform pg_advisory_xact_lock(hashtext('community'));
    return null;
  end $$;
  create trigger lock_community before delete on users
    for each statement execute function lock_community();
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statements of [commentTables, moderationTables, triggers]) {
    await statements.execute(db);
  }
}
