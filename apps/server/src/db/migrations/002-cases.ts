import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type stage as enum (
      'skills_assessment', 'nomination_lodged', 'nomination_approved', 'visa_lodged',
      'health_checks', 'biometrics', 'further_info_requested', 'further_info_provided',
      'visa_granted', 'refused', 'withdrawn'
    );

    create table cases (
      id uuid primary key,
      serial integer generated always as identity unique,
      owner_id uuid unique references users on delete cascade,
      label_number integer not null unique,
      source text not null check (source in ('user', 'imported')),
      verified boolean not null,
      is_activity_known boolean not null,
      is_text_hidden boolean not null,
      comment_count integer not null check (comment_count >= 0),
      stream text not null check (stream in ('DE', 'TRT', 'LA')),
      occupation_code text check (occupation_code ~ '^[0-9]{6}$'),
      state text check (state in ('NSW', 'VIC', 'QLD', 'WA', 'SA', 'TAS', 'ACT', 'NT')),
      visibility text not null check (visibility in ('private', 'anonymous', 'public')),
      nickname text check (char_length(nickname) between 1 and 30),
      onshore boolean,
      regional boolean,
      accredited boolean,
      priority_sector boolean,
      nomination_lodged_at date,
      visa_lodged_at date,
      granted_at date,
      closed_at date,
      current_stage stage,
      revision integer not null,
      visibility_writes jsonb not null,
      created_at timestamptz not null,
      last_updated_at timestamptz not null,
      check ((source = 'imported') = (owner_id is null)),
      check (source = 'imported' or (occupation_code is not null and state is not null)),
      check (source = 'user' or visibility = 'anonymous')
    );

    create table milestones (
      case_id uuid not null references cases on delete cascade,
      id uuid not null,
      stage stage not null,
      date date not null check (date >= '2000-01-01'),
      note text check (char_length(note) between 1 and 280),
      due_date date check (due_date >= date),
      recorded_at timestamptz not null,
      primary key (case_id, id)
    );
    create unique index milestones_one_per_stage on milestones (case_id, stage)
      where stage not in ('further_info_requested', 'further_info_provided');
    create unique index milestones_one_outcome on milestones (case_id)
      where stage in ('visa_granted', 'refused', 'withdrawn');

    create table edit_outcomes (
      user_id uuid not null references users on delete cascade,
      edit_id uuid not null,
      case_id uuid not null,
      error_code text,
      primary key (user_id, edit_id)
    );
    create index on edit_outcomes (case_id);

    create table deleted_ids (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      primary key (user_id, id)
    );

    create table change_counter (stamp bigint not null);
    insert into change_counter values (0);

    -- Keyed by serial, so the row that outlives a deleted case identifies nobody.
    create table case_changes (
      case_serial integer primary key,
      stamp bigint not null
    );
    create index on case_changes (stamp);

    create function record_case_change() returns trigger language plpgsql as $$
    declare
      transaction_stamp bigint := nullif(current_setting('tracker.stamp', true), '');
    begin
      if transaction_stamp is null then
        update change_counter set stamp = stamp + 1 returning stamp into transaction_stamp;
        perform set_config('tracker.stamp', transaction_stamp::text, true);
      end if;
      insert into case_changes values (coalesce(new.serial, old.serial), transaction_stamp)
        on conflict (case_serial) do update set stamp = excluded.stamp;
      return null;
    end $$;

    -- Deferred to the commit, so the counter row is locked last and stamps follow commit order.
    create constraint trigger record_case_change after insert or update or delete on cases
      deferrable initially deferred for each row execute function record_case_change();
  `.execute(db);
}
