import type { ComponentProps, ReactNode } from 'react';
import { Card } from './card';
import { useColors } from './theme';

export function HeroCard({ style, ...props }: ComponentProps<typeof Card>): ReactNode {
  const { hero } = useColors();
  return <Card {...props} style={[{ backgroundColor: hero, borderColor: hero }, style]} />;
}
