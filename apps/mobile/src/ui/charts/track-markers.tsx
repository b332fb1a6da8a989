import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../theme';

export const TRACK_HEIGHT = 8;
const DOT_SIZE = 18;

export function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** Holds a track and the markers that are positioned along it. */
export function TrackFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      {children}
    </View>
  );
}

export function TrackTick({ fraction }: { fraction: number }): ReactNode {
  return (
    <View style={[styles.tick, { left: toPercent(fraction), backgroundColor: useColors().text }]} />
  );
}

export function TrackDot({ fraction }: { fraction: number }): ReactNode {
  const { accent, surface } = useColors();
  return (
    <View
      style={[
        styles.dot,
        { left: toPercent(fraction), backgroundColor: accent, borderColor: surface },
      ]}
    />
  );
}

/** A track that is filled between two fractions of its width. */
export function RangeTrack({
  start = 0,
  end,
  color,
}: {
  start?: number;
  end: number;
  color: string;
}): ReactNode {
  return (
    <View style={[styles.track, { backgroundColor: useColors().track }]}>
      <View
        style={[
          styles.track,
          { marginLeft: toPercent(start), width: toPercent(end - start), backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: DOT_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  tick: { position: 'absolute', width: 2, height: DOT_SIZE, marginLeft: -1, borderRadius: 1 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
