import AtSign from 'lucide-react-native/icons/at-sign';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { ListRow } from '../../ui/list-row';

export function ContactRow({ email }: { email: string }): ReactNode {
  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() => toast.info(`Write to us at ${email}`));
  }

  return (
    <ListRow
      role="link"
      icon={AtSign}
      label="Contact us"
      description={email}
      trailingIcon={ExternalLink}
      onPress={openMailApp}
    />
  );
}
