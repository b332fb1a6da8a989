import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table identities (
      provider text not null check (provider in ('google', 'apple')),
      subject text not null,
      user_id uuid not null references users on delete cascade,
      email text check (email = lower(email)),
      encrypted_refresh_token text,
      created_at timestamptz not null default now(),
      primary key (provider, subject)
    );
    create index on identities (user_id);

    create table used_id_tokens (
      replay_key text primary key,
      expires_at timestamptz not null
    );

    alter table sign_in_codes add column user_id uuid references users on delete cascade;
  `.execute(db);
}
