import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on cases (visa_lodged_at) where source = 'imported';
    create index on cases (nomination_lodged_at) where source = 'imported';
  `.execute(db);
}
