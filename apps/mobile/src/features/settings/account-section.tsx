import type { User } from '@visa-timeline/core/api/users';
import { VISIBILITY_LABELS } from '@visa-timeline/core/case/labels';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useDataExport } from '../../state/data-export';
import { useCaseSync, useDeviceRecord, useMyCase } from '../../state/my-case';
import { useServices } from '../../state/services-context';
import { useAction } from '../../state/use-action';
import { useConfirm } from '../../ui/confirm';
import { ListRow, ListSection } from '../../ui/list-row';

function SignOutRow({ user }: { user: User }): ReactNode {
  const { auth } = useServices();
  const caseSync = useCaseSync();
  const { pending = [], refused = [] } = useDeviceRecord() ?? {};
  const askConfirmation = useConfirm();
  const signOut = useAction(async () => {
    await auth.signOut();
    await caseSync.clearRecord();
  });

  function handlePress(): void {
    const unsentCount = pending.length + refused.length;
    if (unsentCount === 0) return signOut.mutate();
    askConfirmation({
      title: 'Sign out and lose changes?',
      message: `Signing out clears this device, including ${formatCount(unsentCount, 'change')} that your account doesn't have yet.`,
      confirmLabel: 'Sign out anyway',
      onConfirm: signOut.mutate,
    });
  }

  return (
    <ListRow
      icon={LogOut}
      label="Sign out"
      description={user.email ?? undefined}
      trailingIcon={null}
      onPress={handlePress}
    />
  );
}

export function AccountSection({ user }: { user: User }): ReactNode {
  const myCase = useMyCase();
  const dataExport = useDataExport();
  return (
    <ListSection title="Account">
      {myCase && (
        <ListRow
          icon={Eye}
          label="Visibility"
          description={VISIBILITY_LABELS[myCase.visibility]}
          onPress={() => router.push('/visibility')}
        />
      )}
      <ListRow
        icon={Download}
        label="Export my data"
        trailingIcon={null}
        onPress={dataExport.mutate}
      />
      <SignOutRow user={user} />
    </ListSection>
  );
}
