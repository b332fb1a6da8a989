/** The fields of PostgreSQL, SMTP and system errors that never hold users' data. */
const DIAGNOSTIC_FIELDS = ['table', 'column', 'constraint', 'routine', 'responseCode', 'syscall'];
const FATAL_LEVEL = 60;

type SerializedError = { type: string; message: string; stack: string; cause?: SerializedError };

/** Logs the code in place of the message, which can quote addresses, URLs and users' text. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code = '', message, stack = '', cause } = error as NodeJS.ErrnoException;
  const linesAfterMessage = stack.split('\n').slice(message.split('\n').length);
  const diagnostics = Object.entries(error).filter(([field]) => DIAGNOSTIC_FIELDS.includes(field));
  return {
    type: error.constructor.name,
    message: code,
    ...Object.fromEntries(diagnostics),
    stack: linesAfterMessage.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Replaces Node's report of an uncaught error, which prints the message and every field. */
export function exitWithError(error: unknown): never {
  const entry = {
    level: FATAL_LEVEL,
    time: Date.now(),
    pid: process.pid,
    err: serializeError(error),
  };
  console.error(JSON.stringify({ ...entry, msg: 'uncaught error' }));
  process.exit(1);
}
