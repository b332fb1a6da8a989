import { snakeCase } from 'es-toolkit';
import type pg from 'pg';

// Requests queue behind a shared query, so a connection that died silently must not hold it.
const QUERY_TIMEOUT_MS = 10_000;

export type PreparedQuery<Row> = (pool: pg.Pool, ...values: unknown[]) => Promise<Row[]>;

/**
 * Defines a statement that each connection plans once. It is for the most frequent reads only,
 * where building the query with Kysely and planning it cost more than running it.
 */
export function definePreparedQuery<Row>(name: string, text: string): PreparedQuery<Row> {
  return async (pool, ...values) => {
    const config = { name, text, values, query_timeout: QUERY_TIMEOUT_MS };
    return (await pool.query(config)).rows as Row[];
  };
}

/** Returns a select list that gives each column its camelCase field name. */
export function formatColumns(fields: readonly string[]): string {
  return fields.map((field) => `${snakeCase(field)} as "${field}"`).join(', ');
}

/** Formats each column as `Date.toISOString` does. Inside JSON it would have a local offset. */
export function formatTimestampColumns(fields: readonly string[]): string {
  const format = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';
  return fields
    .map((field) => `to_char(${snakeCase(field)} at time zone 'UTC', '${format}') as "${field}"`)
    .join(', ');
}
