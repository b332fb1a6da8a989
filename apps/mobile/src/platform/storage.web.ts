import { get, update } from 'idb-keyval';
import type * as native from './storage';

const updateChannel = new BroadcastChannel('storage-updates');

// IndexedDB has transactions; with localStorage, one tab's write could overwrite another's.
export const deviceStorage: typeof native.deviceStorage = {
  get: async (key) => (await get<string | null>(key)) ?? null,
  async update(key, transform) {
    await update<string | null>(key, (value) => transform(value ?? null));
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
