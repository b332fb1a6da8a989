import type { ReactNode } from 'react';
import { Column } from './layout';
import { Heading, Text } from './text';

const RULES = {
  'Share experience, not advice':
    "Say what happened in your own case. Immigration advice is regulated in Australia, so don't tell anyone what to do, whether they're eligible or what their chances are.",
  'Be kind': 'Everyone here is waiting. Abuse, harassment and hate are not tolerated.',
  'Keep people private':
    "Leave out names, employers, contact details and reference numbers, and don't guess who someone is.",
  'No selling or pretending':
    "Don't advertise, and don't pose as the department, a moderator or anyone else.",
  'Report what breaks the rules':
    'Three reports hide a comment until a moderator reviews it. Moderators can hide text and stop an account from posting.',
};

export function CommunityRules(): ReactNode {
  return Object.entries(RULES).map(([title, text]) => (
    <Column key={title}>
      <Heading>{title}</Heading>
      <Text color="muted">{text}</Text>
    </Column>
  ));
}
