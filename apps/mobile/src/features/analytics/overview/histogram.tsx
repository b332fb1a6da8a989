import type { HistogramBin, ProcessingTimes } from '@visa-timeline/core/api/statistics';
import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';
import { BarChart, ChartWithList } from '../../../ui/charts/chart';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { CountRow } from '../count-links';

const CHART_HEIGHT = 100;
const AXIS_LABEL_COUNT = 4;

function formatBinRange({ fromDays, toDays }: HistogramBin): string {
  return toDays === null ? `${fromDays} days or more` : `${fromDays} to ${toDays} days`;
}

export function Histogram({
  times: { histogram, medianDays },
}: {
  times: ProcessingTimes;
}): ReactNode {
  const { accent, accentMuted } = useColors();
  const medianBin = histogram.find(({ toDays }) => toDays === null || medianDays <= toDays);
  // The median's bin is a second series, which gives it its own colour.
  const bars = histogram.map((bin) => (bin === medianBin ? [0, bin.count] : [bin.count, 0]));
  const rows = histogram
    .filter(({ count }) => count > 0)
    .map((bin) => <CountRow key={bin.fromDays} label={formatBinRange(bin)} cases={bin} />);
  return (
    <ChartWithList list={<Column>{rows}</Column>}>
      <Column gap="xs">
        <BarChart bars={bars} seriesColors={[accentMuted, accent]} height={CHART_HEIGHT} />
        <Row gap="none" aria-hidden>
          {chunk(histogram, Math.ceil(histogram.length / AXIS_LABEL_COUNT)).map((bins, index) => (
            <Text
              key={index}
              variant="micro"
              color="muted"
              maxFontSizeMultiplier={1.3}
              style={{ flex: bins.length }}
            >
              {index === 0 ? '0 days' : bins[0]?.fromDays}
            </Text>
          ))}
        </Row>
      </Column>
    </ChartWithList>
  );
}
