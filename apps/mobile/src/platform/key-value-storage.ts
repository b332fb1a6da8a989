import { Mutex } from 'es-toolkit/promise/mutex';

/** A value of null means that the key is absent. */
export interface KeyValueStorage {
  get: (key: string) => Promise<string | null>;
  /** Replaces the value atomically, also across browser tabs. If `transform` throws, nothing is written. */
  update: (key: string, transform: (value: string | null) => string | null) => Promise<void>;
  /** Calls `listener` when another browser tab updates `key`. Returns the unsubscribe function. */
  subscribe: (key: string, listener: () => void) => () => void;
}

interface StorageDriver {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<unknown>;
  removeItem: (key: string) => Promise<unknown>;
}

/** Adapts a store that only one process uses. */
export function createSingleProcessStorage(driver: StorageDriver): KeyValueStorage {
  const mutex = new Mutex();

  async function runExclusively<T>(action: () => Promise<T>): Promise<T> {
    await mutex.acquire();
    try {
      return await action();
    } finally {
      mutex.release();
    }
  }

  return {
    get: (key) => runExclusively(() => driver.getItem(key)),
    update: (key, transform) =>
      runExclusively(async () => {
        const value = transform(await driver.getItem(key));
        await (value === null ? driver.removeItem(key) : driver.setItem(key, value));
      }),
    subscribe: () => () => undefined,
  };
}
