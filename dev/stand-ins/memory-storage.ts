import {
  createSingleProcessStorage,
  type KeyValueStorage,
} from '@visa-timeline/mobile/src/platform/key-value-storage';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return createSingleProcessStorage({
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  });
}
