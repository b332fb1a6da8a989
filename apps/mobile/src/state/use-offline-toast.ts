import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { useIsOnline } from './connectivity';

const OFFLINE_TOAST_ID = 'offline';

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
