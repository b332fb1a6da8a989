import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table import_sources (
      id uuid primary key default gen_random_uuid(),
      name text not null check (char_length(name) between 1 and 100),
      imported_at timestamptz not null
    );
    create unique index on import_sources (lower(name));

    -- A row outlives its case, so that no later import restores a removed timeline.
    create table import_rows (
      id integer generated always as identity primary key,
      source_id uuid not null references import_sources,
      case_id uuid unique references cases on delete set null,
      reference_key text,
      content_key text not null,
      visa_key text,
      nomination_key text,
      lodgement_key text not null
    );
    create index on import_rows (source_id, id);
  `.execute(db);
}
