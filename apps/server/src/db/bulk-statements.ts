import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from './connection';
import type { Tables } from './tables';

/** Passes `rows` as one JSON parameter, which PostgreSQL casts to the column types of `table`. */
function toRecordSet(table: keyof Tables, rows: object[]): RawBuilder<unknown> {
  const toColumnName = memoize(snakeCase);
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_, key) => toColumnName(key))));
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;
}

/** Updates many rows in one statement. All of `rows` have `id` and the same other fields. */
export async function updateById(db: Database, table: keyof Tables, rows: object[]): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.ref(column)} = incoming.${sql.ref(column)}`);
  await sql`
    update ${sql.table(table)} as stored set ${sql.join(assignments)}
    from ${toRecordSet(table, rows)} as incoming where stored.id = incoming.id
  `.execute(db);
}

/** Cheaper to build than a parameter for each value. All of `rows` have the same fields. */
export async function insertRows(db: Database, table: keyof Tables, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  const columns = sql.join(Object.keys(rows[0] ?? {}).map((column) => sql.ref(column)));
  await sql`
    insert into ${sql.table(table)} (${columns}) select ${columns} from ${toRecordSet(table, rows)}
  `.execute(db);
}
