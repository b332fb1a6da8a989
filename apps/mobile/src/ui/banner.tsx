import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption } from './text';
import { RADIUS, SPACING, type Tone, TONES, useColors } from './theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ message, tone = 'neutral', icon = Info, action }: BannerProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Caption color={foreground} style={styles.message}>
        {message}
      </Caption>
      {action && (
        <Column>
          <TextButton {...action} color={tone === 'neutral' ? 'accent' : foreground} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACING.md },
});
