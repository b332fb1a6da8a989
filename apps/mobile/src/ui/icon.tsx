import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, RADIUS, SPACING, type Tone, TONES, useColors } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'accent', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

export function IconTile({
  icon,
  size,
  tone = 'accent',
}: Omit<IconProps, 'color'> & { tone?: Tone }): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={{ padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor }}>
      <Icon icon={icon} size={size} color={foreground} />
    </View>
  );
}
