import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table published_times (
      stream text primary key check (stream in ('DE', 'TRT', 'LA')),
      p50_months double precision not null check (p50_months > 0),
      p90_months double precision not null check (p90_months >= p50_months),
      published_at date not null,
      url text not null
    );
  `.execute(db);
}
