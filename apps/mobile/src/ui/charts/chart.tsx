import { lazy, type ReactNode, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { loadChartEngine } from '../../platform/chart-engine';
import { TextButton } from '../button';
import { Column } from '../layout';
import { RADIUS, SPACING, useColors } from '../theme';
import type { ChartCanvasProps } from './chart-canvas';

const ChartCanvas = lazy(async () => {
  await loadChartEngine();
  return import('./chart-canvas');
});

/** Vertical bars. It needs a `ChartWithList` ancestor to catch a failure of the chart engine. */
export function BarChart({ height, ...props }: ChartCanvasProps & { height: number }): ReactNode {
  const backgroundColor = useColors().neutralSoft;
  return (
    <View aria-hidden style={{ height, pointerEvents: 'none' }}>
      <Suspense
        fallback={<View style={{ height, borderRadius: RADIUS.control, backgroundColor }} />}
      >
        <ChartCanvas {...props} />
      </Suspense>
    </View>
  );
}

interface TrackChartProps {
  values: number[];
  seriesColors: string[];
  height: number;
}

/** One horizontal stacked bar. Without the chart engine it is an empty track. */
export function TrackChart({ values, seriesColors, height }: TrackChartProps): ReactNode {
  const backgroundColor = useColors().track;
  return (
    <View
      aria-hidden
      style={{
        height,
        backgroundColor,
        borderRadius: 6,
        overflow: 'hidden',
        pointerEvents: 'none',
      }}
    >
      <ErrorBoundary fallback={null}>
        <Suspense>
          <ChartCanvas isHorizontal bars={[values]} seriesColors={seriesColors} />
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

/** Shows `list` in place of the chart on request, and when the chart engine fails. */
export function ChartWithList({
  list,
  children,
}: {
  list: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [isListShown, setIsListShown] = useState(false);
  return (
    <ErrorBoundary fallback={list}>
      <Column style={{ marginBottom: -SPACING.md }}>
        {isListShown ? list : children}
        <TextButton
          label={isListShown ? 'Show as a chart' : 'Show as a list'}
          onPress={() => setIsListShown(!isListShown)}
        />
      </Column>
    </ErrorBoundary>
  );
}
