import { compact } from 'es-toolkit';

/** Joins the messages of `error` and its causes. It is for a terminal: logs use `serializeError`. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return compact([error.message, ...compact(causes).map(describeError)]).join(': ');
}
