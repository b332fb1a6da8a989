import type { ReactNode } from 'react';
import { useConfigQuery } from '../../state/config-query';
import { ListSection } from '../../ui/list-row';
import { ContactRow } from './contact-row';

/** Renders nothing until the backend's contact address has been fetched once. */
export function ContactSection(): ReactNode {
  const contactEmail = useConfigQuery().data?.contactEmail;
  if (contactEmail === undefined) return null;
  return (
    <ListSection>
      <ContactRow email={contactEmail} />
    </ListSection>
  );
}
