import { sum } from 'es-toolkit/math/sum';
import type { ReactNode } from 'react';
import { CartesianChart, HorizontalStackedBar, StackedBar } from 'victory-native';

const BAR_WIDTH_FRACTION = 0.8;
const TOP_CORNERS = { topLeft: 3, topRight: 3 };

// Labels are native text beside the canvas, so that they scale and screen readers reach them.
const HIDDEN_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };
const BARE_CHART_PROPS = { xAxis: HIDDEN_AXIS, yAxis: [HIDDEN_AXIS], frame: { lineWidth: 0 } };

export interface ChartCanvasProps {
  /** Each bar has one value for each of `seriesColors`. The bars share the space equally. */
  bars: readonly (readonly number[])[];
  seriesColors: string[];
  isHorizontal?: boolean;
}

export default function ChartCanvas({
  bars,
  seriesColors,
  isHorizontal,
}: ChartCanvasProps): ReactNode {
  const seriesKeys = seriesColors.map((_, seriesIndex) => String(seriesIndex));
  const data = bars.map((values, barIndex): Record<string, number> => ({
    ...Object.fromEntries(values.entries()),
    barIndex,
  }));
  const barDomain: [number, number] = [-0.5, bars.length - 0.5];
  const valueDomain: [number, number] = [0, Math.max(1, ...bars.map(sum))];
  const chartProps = { ...BARE_CHART_PROPS, data, xKey: 'barIndex', yKeys: seriesKeys };

  if (isHorizontal) {
    return (
      <CartesianChart
        {...chartProps}
        orientation="horizontal"
        domain={{ x: valueDomain, y: barDomain }}
      >
        {({ points, chartBounds }) => (
          <HorizontalStackedBar
            points={seriesKeys.map((key) => points[key] ?? [])}
            chartBounds={chartBounds}
            colors={seriesColors}
            barWidth={(chartBounds.bottom - chartBounds.top) / bars.length}
          />
        )}
      </CartesianChart>
    );
  }
  return (
    <CartesianChart {...chartProps} domain={{ x: barDomain, y: valueDomain }}>
      {({ points, chartBounds }) => (
        <StackedBar
          points={seriesKeys.map((key) => points[key] ?? [])}
          chartBounds={chartBounds}
          colors={seriesColors}
          barWidth={((chartBounds.right - chartBounds.left) / bars.length) * BAR_WIDTH_FRACTION}
          barOptions={({ isEnd }) => ({ roundedCorners: isEnd ? TOP_CORNERS : undefined })}
        />
      )}
    </CartesianChart>
  );
}
