import type { User } from '@visa-timeline/core/api/users';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../state/connectivity';
import { useDataExport } from '../../state/data-export';
import { useServices } from '../../state/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Column } from '../../ui/layout';
import { useEndSession } from './use-end-session';

interface DeleteAccountActionsProps {
  user: User;
  onDeleted: () => void;
}

export function DeleteAccountActions({ user, onDeleted }: DeleteAccountActionsProps): ReactNode {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const askConfirmation = useConfirm();
  const dataExport = useDataExport();
  const deletion = useEndSession(async () => {
    await auth.deleteUser();
    onDeleted();
  });

  function handleDelete(): void {
    askConfirmation({
      title: 'Delete your account?',
      message: `This deletes ${user.email ? `the account for ${user.email}` : 'your account'} and everything in it. It can't be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      onConfirm: deletion.mutate,
    });
  }

  return (
    <Column gap="sm">
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You're offline. Deleting your account needs a connection."
        />
      )}
      <Button
        variant="secondary"
        icon={Download}
        label="Export a copy first"
        disabled={!isOnline}
        isBusy={dataExport.isPending}
        onPress={dataExport.mutate}
      />
      <Button
        variant="danger"
        label="Delete my account"
        disabled={!isOnline}
        isBusy={deletion.isPending}
        onPress={handleDelete}
      />
    </Column>
  );
}
