import type { User } from '@visa-timeline/core/api/users';
import { VISIBILITY_LABELS } from '@visa-timeline/core/case/labels';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useDataExport } from '../../state/data-export';
import { useDeviceRecord, useMyCase } from '../../state/my-case';
import { ListRow, ListSection } from '../../ui/list-row';

export function AccountSection({ user }: { user: User }): ReactNode {
  const myCase = useMyCase();
  const isVisibilitySynced = useDeviceRecord()?.confirmed?.visibility === myCase?.visibility;
  const dataExport = useDataExport();

  function handleExport(): void {
    if (!dataExport.isPending) dataExport.mutate();
  }

  return (
    <ListSection title="Account">
      <ListRow
        icon={Mail}
        label={user.email ? 'Change e-mail address' : 'Add an e-mail address'}
        description={user.email ?? 'So you can also sign in with a code'}
        onPress={() => router.push('/change-email')}
      />
      {myCase && (
        <ListRow
          icon={Eye}
          label="Visibility"
          description={`${VISIBILITY_LABELS[myCase.visibility]}${isVisibilitySynced ? '' : ' once synced'}`}
          onPress={() => router.push('/visibility')}
        />
      )}
      <ListRow
        icon={Download}
        label="Export my data"
        description={dataExport.isPending ? 'Preparing your file…' : undefined}
        trailingIcon={null}
        onPress={handleExport}
      />
    </ListSection>
  );
}
