import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StorageError } from '../../../services/service-errors';
import { useCaseSync, useDeviceRecord, useSyncError } from '../../../state/my-case';
import { useAction } from '../../../state/use-action';
import { Banner } from '../../../ui/banner';

export function StorageNotices(): ReactNode {
  const caseSync = useCaseSync();
  const record = useDeviceRecord();
  const syncError = useSyncError();
  const dismissal = useAction(() => caseSync.dismissRecoveryNotice());
  return (
    <>
      {syncError instanceof StorageError && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message="This device's storage isn't working, so your timeline may be out of date. Free some space and try again."
          action={{ label: 'Retry', onPress: () => void caseSync.sync() }}
        />
      )}
      {record?.hasRecoveryNotice && (
        <Banner
          tone="attention"
          icon={TriangleAlert}
          message="This device's copy of your timeline couldn't be read, so this one comes from your account. Check that your latest changes are here."
          action={{ label: 'Dismiss', onPress: dismissal.mutate }}
        />
      )}
    </>
  );
}
