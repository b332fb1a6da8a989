import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { toast } from 'sonner-native';

const OFFLINE_TOAST_ID = 'offline';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

export function useOfflineToast(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) return;
    toast.info('No connection', {
      id: OFFLINE_TOAST_ID,
      description: "You can keep using what's saved on this device.",
    });
    return () => void toast.dismiss(OFFLINE_TOAST_ID);
  }, [isOnline]);
}
