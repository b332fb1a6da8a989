import type * as native from './offline-shell';

export const installOfflineShell: typeof native.installOfflineShell = () => {
  // Only a production build has a service worker, and browsers allow one only in a secure context.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Waiting for `load` keeps the worker's downloads from delaying the first screen.
  window.addEventListener('load', () => {
    // Without the worker the app still runs, but cannot reload offline.
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  });
};
