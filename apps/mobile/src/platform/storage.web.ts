import { createStore, get, promisifyRequest } from 'idb-keyval';
import type * as native from './storage';

const runTransaction = createStore('keyval-store', 'keyval');
const updateChannel = new BroadcastChannel('storage-updates');

// IndexedDB has transactions; with localStorage, one tab's write could overwrite another's.
export const deviceStorage: typeof native.deviceStorage = {
  get: async (key) => (await get<string>(key, runTransaction)) ?? null,
  async update(key, transform) {
    // The library's update() cannot delete, and a key can contain a user id.
    await runTransaction('readwrite', async (store) => {
      const stored = await promisifyRequest(store.get(key) as IDBRequest<string | undefined>);
      const value = transform(stored ?? null);
      if (value === null) store.delete(key);
      else store.put(value, key);
      await promisifyRequest(store.transaction);
    });
    updateChannel.postMessage(key);
  },
  subscribe(key, listener) {
    function handleMessage({ data }: MessageEvent): void {
      if (data === key) listener();
    }
    updateChannel.addEventListener('message', handleMessage);
    return () => updateChannel.removeEventListener('message', handleMessage);
  },
};

/** It holds no token on the web, where the session is an HttpOnly cookie. */
export const secureStorage: typeof native.secureStorage = deviceStorage;
