import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique check (email = lower(email)),
      display_name text,
      is_moderator boolean not null default false,
      accepted_disclaimer_at timestamptz,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      id bigint generated always as identity primary key,
      attempt_id uuid not null,
      email text not null,
      code_hmac text not null,
      try_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (attempt_id);

    -- The columns and their order are those that rate-limiter-flexible requires.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
