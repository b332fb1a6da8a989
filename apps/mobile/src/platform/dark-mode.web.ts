import { useSyncExternalStore } from 'react';
import type * as native from './dark-mode';

// react-native-web's shared query can miss a change that comes while a library's render reads it.
const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');

function subscribeToQuery(listener: () => void): () => void {
  darkQuery.addEventListener('change', listener);
  return () => darkQuery.removeEventListener('change', listener);
}

export const useIsSystemDark: typeof native.useIsSystemDark = () =>
  useSyncExternalStore(subscribeToQuery, () => darkQuery.matches);
