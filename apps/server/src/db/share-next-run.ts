import { noop } from 'es-toolkit';

/**
 * Wraps `run` so that one call runs at a time, and callers that arrive during it share the next.
 * So no caller gets the result of a run that began before its own call.
 */
export function shareNextRun<T>(run: () => Promise<T>): () => Promise<T> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<T> | null = null;
  return () => {
    if (!nextRun) {
      nextRun = previousRun.then(() => {
        nextRun = null;
        return run();
      });
      previousRun = nextRun.catch(noop);
    }
    return nextRun;
  };
}
