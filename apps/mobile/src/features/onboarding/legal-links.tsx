import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';

export function LegalLinks(): ReactNode {
  return (
    <Row gap="xl" justify="center" wrap>
      <TextButton label="Terms of use" onPress={() => router.push('/terms')} />
      <TextButton label="Privacy" onPress={() => router.push('/privacy')} />
    </Row>
  );
}
