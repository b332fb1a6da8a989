import { useEffect } from 'react';
import { useIsOnline } from './connectivity';
import { dismissToast, showToast } from '../ui/toast';

const OFFLINE_TOAST_ID = 'offline';

export function useOfflineToast(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) return;
    showToast('info', 'No connection', {
      id: OFFLINE_TOAST_ID,
      description: "You can keep using what's saved on this device.",
    });
    return () => void dismissToast(OFFLINE_TOAST_ID);
  }, [isOnline]);
}
