import { existsSync } from 'node:fs';
import { withDatabase } from '@visa-timeline/server/db/connection';
import { retry } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

// Debian's PostgreSQL admits a local role without a password only over this socket.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

const START_ADVICE =
  'Start it (Debian: sudo service postgresql start; macOS: brew services start postgresql), or set DATABASE_URL.';
const ROLE_ADVICE =
  'Create a role: sudo -u postgres createuser --createdb "$(whoami)", or set DATABASE_URL.';
const ADVICE_BY_SQLSTATE: Record<string, string> = {
  '28000': ROLE_ADVICE,
  '28P01': 'Correct the user name and password in DATABASE_URL, or in PGUSER and PGPASSWORD.',
  '3D000': 'Name a database that exists in DATABASE_URL, such as postgres.',
  '42501':
    'Let the role create databases: sudo -u postgres psql -c "alter role \\"$(whoami)\\" createdb"',
};

/** Returns the URL of the PostgreSQL server. pg fills its empty parts from the PG* variables. */
function getServerUrl(): URL {
  const { DATABASE_URL, PGHOST, PGDATABASE = 'postgres', PGPORT = '5432' } = process.env;
  if (DATABASE_URL) return new URL(DATABASE_URL);
  const url = new URL(`postgres:///${PGDATABASE}`);
  if (!PGHOST && existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT}`)) {
    url.searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  }
  return url;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

export class PostgresSetupError extends Error {}

async function runOnServer(statement: RawBuilder<unknown>): Promise<unknown[]> {
  try {
    const { rows } = await withDatabase(getServerUrl().href, (db) => statement.execute(db));
    return rows;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const advice = ADVICE_BY_SQLSTATE[code] ?? START_ADVICE;
    throw new PostgresSetupError(`Cannot use PostgreSQL: ${message || code}\n${advice}`);
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string, templateName = 'template0'): Promise<string> {
  const matches = await runOnServer(sql`select 1 from pg_database where datname = ${name}`);
  if (matches.length === 0) {
    await runOnServer(
      sql`create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  // Only a superuser may terminate an autovacuum worker, so a drop that meets one fails.
  const statement = sql`drop database if exists ${sql.id(name)} with (force)`;
  await retry(() => runOnServer(statement), { retries: 10, delay: 500 });
}
