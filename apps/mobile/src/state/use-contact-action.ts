import { Linking } from 'react-native';
import type { Action } from '../ui/banner';
import { useConfigQuery } from './config-query';
import { showToast } from '../ui/toast';

/** Returns undefined until the contact address is known. */
export function useContactAction(): Action | undefined {
  const contactEmail = useConfigQuery().data?.contactEmail;
  if (!contactEmail) return undefined;
  return {
    label: 'Contact us',
    onPress: () => {
      // The link fails on a phone without a mail app.
      Linking.openURL(`mailto:${contactEmail}`).catch(() =>
        showToast('info', `Write to ${contactEmail}`),
      );
    },
  };
}
