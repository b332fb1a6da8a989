import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CONNECT_TIMEOUT_MS = 5000;
const LOCK_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 10_000;
// Above the other timeouts, so that only a dead connection reaches it.
const SOCKET_TIMEOUT_MS = 12_000;

/** A `Transaction` is also a `Database`, so a query function accepts either. */
export type Database = Kysely<Tables>;

function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // pg's default converts a DATE to local midnight, which is the previous UTC date in Sydney.
  parsers.setTypeParser(DATE, (text: string) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  // pg takes its default user name from $USER, which containers often leave unset.
  pg.defaults.user ||= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: createTypeParsers(),
    ...options,
  });
  // A dropped connection also rejects its query. Without listeners, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** pg's `query_timeout` would reject the query but return the dead connection to the pool. */
function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

/** Creates the pool that serves requests, in which every wait has a timeout. */
export function createRequestPool(databaseUrl: string): pg.Pool {
  return createPool(databaseUrl, {
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the locks of a server process that vanished without closing its connections.
    idle_in_transaction_session_timeout: IDLE_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    stream: createSocketWithTimeout,
  });
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Runs `action` on a pool of its own, and closes the pool afterwards. */
export async function withDatabase<T>(
  databaseUrl: string,
  action: (db: Database) => Promise<T>,
): Promise<T> {
  const pool = createPool(databaseUrl);
  try {
    return await action(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
