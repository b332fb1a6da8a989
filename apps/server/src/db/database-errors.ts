import { ApiError } from '@visa-timeline/core/api/errors';
import pg from 'pg';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, during a failover
  '25P03', // idle_in_transaction_session_timeout
  '40', // transaction_rollback, such as a deadlock
  '53', // insufficient_resources
  '55P03', // lock_not_available
  '57', // operator_intervention, such as a shutdown or statement_timeout
];
const NETWORK_SYSCALLS = ['getaddrinfo', 'connect', 'read', 'write'];
// pg's own connection errors have no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded|timeout expired)/;

/** True if `error` means that the database is unreachable or busy, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  }
  // Node reports one error for each address of a host name.
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (!(error instanceof Error)) return false;
  const { syscall = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_SYSCALLS.includes(syscall) || CONNECTION_MESSAGE_PATTERN.test(message);
}

export function createDatabaseUnavailableError(cause: unknown): ApiError {
  const detail = {
    code: 'database_unavailable',
    message: "We can't reach our database right now. Try again in a minute.",
  };
  return new ApiError(503, detail, { cause });
}
