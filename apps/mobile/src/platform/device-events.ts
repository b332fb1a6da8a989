import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Reports the current state, then each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  function handleState({ isConnected }: NetworkState): void {
    listener(isConnected !== false);
  }
  // An unknown state counts as online; requests then report their own failures.
  getNetworkStateAsync().then(handleState, () => undefined);
  const subscription = addNetworkStateListener(handleState);
  return () => subscription.remove();
}

export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
