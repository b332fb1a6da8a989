import type { ReactNode } from 'react';
import {
  type KeyDownEvent,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE, RADIUS } from './theme';

const SELECTION_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a thumb-sized target and pressed feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  // react-native-web handles Space for the button role only.
  const needsSpaceHandler = Platform.OS === 'web' && SELECTION_ROLES.includes(props.role);

  function pressOnSpace(event: KeyDownEvent): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat && !props.disabled) onPress();
  }

  return (
    <Pressable
      {...props}
      // The tab role has no iOS trait, so VoiceOver would not present it as a control.
      role={Platform.OS === 'ios' && props.role === 'tab' ? 'button' : props.role}
      onKeyDown={needsSpaceHandler ? pressOnSpace : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    // These two shape the browser's focus ring.
    borderRadius: RADIUS.control,
    outlineOffset: 2,
  },
  dimmed: { opacity: 0.6 },
});
