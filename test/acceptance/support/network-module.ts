// Replaces expo-network.

const listeners = new Set();
export const networkState = { isConnected: true };

export async function getNetworkStateAsync() {
  return { ...networkState };
}

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setIsConnected(isConnected) {
  networkState.isConnected = isConnected;
  for (const listener of listeners) listener({ isConnected });
}
