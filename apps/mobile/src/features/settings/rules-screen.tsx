import type { ReactNode } from 'react';
import { useContactAction } from '../../state/use-contact-action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CommunityRules } from '../../ui/community-rules';
import { Screen } from '../../ui/screen';

export function RulesScreen(): ReactNode {
  const contactAction = useContactAction();
  return (
    <Screen title="Community rules">
      <Card gap="lg">
        <CommunityRules />
      </Card>
      {contactAction && <Button variant="plain" {...contactAction} />}
    </Screen>
  );
}
