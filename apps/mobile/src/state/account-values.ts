import type { KeyValueStorage } from '../platform/key-value-storage';

// Small named strings that one account keeps on this device until its session ends.

type AccountValues = Record<string, string | undefined>;

function getStorageKey(userId: string): string {
  return `values.v1.${userId}`;
}

function parseValues(text: string | null): AccountValues {
  return JSON.parse(text ?? '{}') as AccountValues;
}

export async function readAccountValue(
  storage: KeyValueStorage,
  userId: string,
  name: string,
): Promise<string | undefined> {
  return parseValues(await storage.get(getStorageKey(userId)))[name];
}

/** A `value` of undefined deletes the entry. */
export function writeAccountValue(
  storage: KeyValueStorage,
  userId: string,
  name: string,
  value: string | undefined,
): Promise<void> {
  return storage.update(getStorageKey(userId), (text) =>
    JSON.stringify({ ...parseValues(text), [name]: value }),
  );
}

export function clearAccountValues(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.update(getStorageKey(userId), () => null);
}
