import ExternalLink from 'lucide-react-native/icons/external-link';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { OFFICIAL_INFORMATION_NOTE, PROCESSING_TIMES_URL } from '../../ui/disclaimer-text';
import { Column } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list-row';
import { Caption } from '../../ui/text';

export function OfficialInformation(): ReactNode {
  return (
    <Column gap="sm">
      <ListSection title="Official information">
        <ListRow
          role="link"
          icon={Timer}
          label="Official processing times"
          trailingIcon={ExternalLink}
          onPress={() => void Linking.openURL(PROCESSING_TIMES_URL)}
        />
      </ListSection>
      <Caption>{OFFICIAL_INFORMATION_NOTE}</Caption>
    </Column>
  );
}
