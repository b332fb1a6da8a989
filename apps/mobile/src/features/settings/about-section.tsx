import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useConfigQuery } from '../../state/config-query';
import { ListRow, ListSection } from '../../ui/list-row';
import { ContactRow } from './contact-row';

export function AboutSection(): ReactNode {
  const contactEmail = useConfigQuery().data?.contactEmail;
  return (
    <ListSection title="About">
      <ListRow icon={Lock} label="Privacy" onPress={() => router.push('/privacy')} />
      <ListRow icon={FileText} label="Terms of use" onPress={() => router.push('/terms')} />
      {contactEmail !== undefined && <ContactRow email={contactEmail} />}
    </ListSection>
  );
}
