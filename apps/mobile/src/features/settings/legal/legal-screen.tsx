import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Heading, Text } from '../../../ui/text';
import { BulletList } from '../bullet-list';
import { ContactSection } from '../contact-section';

export interface LegalSection {
  heading: string;
  statements: string[];
}

interface LegalScreenProps {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalScreen({ title, summary, sections }: LegalScreenProps): ReactNode {
  return (
    <Screen title={title} gap="lg">
      <Text>{summary}</Text>
      {sections.map(({ heading, statements }) => (
        <Card key={heading}>
          <Heading>{heading}</Heading>
          <BulletList items={statements} />
        </Card>
      ))}
      <ContactSection />
    </Screen>
  );
}
