import { atom, useAtom } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../../ui/theme';

const PIECE_COUNT = 48;
const DURATION_MS = 3500;

/** Set when a grant is saved, and cleared when its animation ends. */
export const isCelebratingAtom = atom(false);

// Multiples of irrational numbers spread evenly over [0, 1) without a visible pattern.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  horizontalFraction: (index * Math.SQRT2) % 1,
  delayFraction: (index * Math.E) % 1,
}));

function Confetti({ progress }: { progress: Animated.Value }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { successFill, accent, accentMuted } = useColors();
  const palette = [successFill, accent, accentMuted];
  return (
    <View aria-hidden testID="confetti" style={styles.overlay}>
      {PIECES.map(({ horizontalFraction, delayFraction }, index) => {
        const startY = -20 - delayFraction * height * 0.7;
        const transform = [
          {
            translateY: progress.interpolate({
              inputRange: [0, 1],
              outputRange: [startY, startY + height * 1.8],
            }),
          },
          {
            rotate: progress.interpolate({
              inputRange: [0, 1],
              outputRange: ['0deg', `${(delayFraction - 0.5) * 1800}deg`],
            }),
          },
        ];
        return (
          <Animated.View
            key={index}
            style={[
              styles.piece,
              {
                left: horizontalFraction * width,
                backgroundColor: palette[index % palette.length],
                transform,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

export function Celebration(): ReactNode {
  const [isCelebrating, setIsCelebrating] = useAtom(isCelebratingAtom);
  const [progress] = useState(() => new Animated.Value(0));
  const isVisible = !useReducedMotion() && isCelebrating;

  useEffect(() => {
    if (!isVisible) return;
    progress.setValue(0);
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: (fraction) => fraction,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(() => setIsCelebrating(false));
    return () => animation.stop();
  }, [isVisible, progress, setIsCelebrating]);

  return isVisible && <Confetti progress={progress} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
