import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ADVICE_DISCLAIMER, INDEPENDENCE_DISCLAIMER } from '../../ui/disclaimer-text';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { LegalLinks } from './legal-links';

const BENEFITS = [
  { icon: Route, text: 'Log each milestone and see the days add up.' },
  { icon: CalendarClock, text: 'Get an estimate that counts the people still waiting.' },
  { icon: EyeOff, text: 'Stay private or anonymous. You choose.' },
];

export function WelcomeScreen({ onAccept }: { onAccept: () => void }): ReactNode {
  return (
    <Screen kind="plain" footer={<Button label="Accept" onPress={onAccept} />}>
      <HeroCard gap="xl" style={{ marginTop: SPACING.md, padding: SPACING.xl }}>
        <Column gap="sm">
          <Caption color="onHeroMuted">Visa Timeline Tracker</Caption>
          <Heading level={1} variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
            When will mine come?
          </Heading>
          <Text color="onHeroMuted">
            Track your subclass 186 visa beside people in the same queue.
          </Text>
        </Column>
        <Column gap="lg">
          {BENEFITS.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <Icon icon={icon} color="onHeroMuted" size={22} />
              <Text color="onHero">{text}</Text>
            </Row>
          ))}
        </Column>
      </HeroCard>
      <Card>
        <Heading>Before you start</Heading>
        <Text color="muted">{INDEPENDENCE_DISCLAIMER}</Text>
        <Text color="muted">{ADVICE_DISCLAIMER}</Text>
      </Card>
      <LegalLinks />
    </Screen>
  );
}
