import AtSign from 'lucide-react-native/icons/at-sign';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useContactAction } from '../../state/use-contact-action';
import { ListRow } from '../../ui/list-row';

export function ContactRow({ email }: { email: string }): ReactNode {
  const action = useContactAction();
  return (
    action && (
      <ListRow
        {...action}
        role="link"
        icon={AtSign}
        description={email}
        trailingIcon={ExternalLink}
      />
    )
  );
}
