import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column was_text_hidden boolean not null default false;

    create table used_comment_ids (
      id uuid primary key,
      author_id uuid not null references users on delete cascade
    );
    create index on used_comment_ids (author_id);
    insert into used_comment_ids select id, author_id from comments;
  `.execute(db);
}
