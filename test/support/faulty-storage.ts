import { createSingleProcessStorage } from '@visa-timeline/mobile/src/platform/key-value-storage';

/** One device's storage. Set `isReadFailing` or `isWriteFailing` to break it. */
export function createFaultyStorage(values = new Map()) {
  const subscriptions = new Set();

  async function runUnlessFailing(isFailing, operation) {
    if (isFailing) throw new Error('Simulated storage failure');
    return operation();
  }

  const { get, update } = createSingleProcessStorage({
    getItem: (key) => runUnlessFailing(disk.isReadFailing, () => values.get(key) ?? null),
    setItem: (key, value) => runUnlessFailing(disk.isWriteFailing, () => values.set(key, value)),
    removeItem: (key) => runUnlessFailing(disk.isWriteFailing, () => values.delete(key)),
  });

  /** Returns the `KeyValueStorage` of one process or browser tab. A suspended tab gets no events. */
  function openStorage({ isSuspended = false } = {}) {
    const storage = {
      get,
      async update(key, transform) {
        await update(key, transform);
        for (const subscription of subscriptions) {
          if (subscription.key === key && subscription.storage !== storage) subscription.listener();
        }
      },
      subscribe(key, listener) {
        const subscription = { storage, key, listener };
        if (!isSuspended) subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
    };
    return storage;
  }

  const disk = { values, openStorage, isReadFailing: false, isWriteFailing: false };
  return disk;
}
