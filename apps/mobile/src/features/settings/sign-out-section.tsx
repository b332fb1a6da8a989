import { formatCount } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useDeviceRecord } from '../../state/my-case';
import { useServices } from '../../state/services-context';
import { useConfirm } from '../../ui/confirm';
import { ListRow, ListSection } from '../../ui/list-row';
import { useEndSession } from './use-end-session';
import { showToast } from '../../ui/toast';

/** Returns null if the account has every change that was made on this device. */
function useUnsentWarning(): string | null {
  const { pending = [], refused = [] } = useDeviceRecord() ?? {};
  const unsentCount = pending.length + refused.length;
  if (unsentCount === 0) return null;
  return `Signing out clears this device, including ${formatCount(unsentCount, 'change')} that your account doesn't have yet.`;
}

export function SignOutSection(): ReactNode {
  const { auth } = useServices();
  const askConfirmation = useConfirm();
  const unsentWarning = useUnsentWarning();
  const signOut = useEndSession(async () => {
    await auth.signOut();
    showToast('success', 'Signed out');
  });
  const signOutEverywhere = useEndSession(async () => {
    await auth.signOutEverywhere();
    showToast('success', 'Signed out on all devices');
  });

  function handleSignOut(): void {
    if (unsentWarning === null) return signOut.mutate();
    askConfirmation({
      title: 'Sign out and lose changes?',
      message: unsentWarning,
      confirmLabel: 'Sign out anyway',
      onConfirm: signOut.mutate,
    });
  }

  function handleSignOutEverywhere(): void {
    askConfirmation({
      title: 'Sign out everywhere?',
      message: `This signs you out of every phone and browser, including this one. ${unsentWarning ?? 'Your timeline stays in your account.'}`,
      confirmLabel: 'Sign out on all devices',
      onConfirm: signOutEverywhere.mutate,
    });
  }

  return (
    <ListSection>
      <ListRow icon={LogOut} label="Sign out" trailingIcon={null} onPress={handleSignOut} />
      <ListRow
        icon={MonitorSmartphone}
        label="Sign out everywhere"
        trailingIcon={null}
        onPress={handleSignOutEverywhere}
      />
      <ListRow
        icon={UserX}
        tone="danger"
        label="Delete account"
        onPress={() => router.push('/delete-account')}
      />
    </ListSection>
  );
}
