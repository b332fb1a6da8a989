import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from './button';
import { Icon } from './icon';
import { Column, Row, SplitRow } from './layout';
import { Caption } from './text';
import { RADIUS, SPACING, type Tone, TONES, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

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
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <SplitRow fill>
        <Caption color={foreground} style={styles.message}>
          {message}
        </Caption>
        {action && (
          <Column>
            <TextButton {...action} color={tone === 'neutral' ? 'accent' : foreground} />
          </Column>
        )}
      </SplitRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  // The basis moves the action to its own line when large text leaves the message too narrow.
  message: { flexGrow: 1, flexBasis: '65%', paddingVertical: SPACING.md },
});
