import type { OverviewParams } from '@visa-timeline/core/api/statistics';
import { STREAMS } from '@visa-timeline/core/case/enums';
import { STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { overviewFilterAtom } from '../../../state/analytics-filters';
import type { MyCase } from '../../../state/my-case';
import { useOverview } from '../../../state/statistics-queries';
import { ChipRow } from '../../../ui/chip';
import { buildOptions, type Option } from '../../../ui/choice-fields';
import { EmptyState } from '../../../ui/empty-state';
import { RemoteContent } from '../../../ui/remote-content';
import { OccupationChip, OptionChip } from '../picker-chips';
import { MovementCard } from './movement-card';
import { ProcessingTimesCard } from './processing-times-card';
import { QueueCard } from './queue-card';
import { RecentGrantsCard } from './recent-grants-card';

const STREAM_OPTIONS: Option<OverviewParams['stream']>[] = [
  { value: 'all', label: 'All streams' },
  ...buildOptions(STREAMS, STREAM_LABELS),
];

const OFFICIAL_TIMES_ACTION = {
  label: 'See the official times',
  onPress: () => router.setParams({ tab: 'place-in-line' }),
};

export function OverviewTab({ myCase }: { myCase: MyCase | null }): ReactNode {
  const [filter, setFilter] = useAtom(overviewFilterAtom);
  const {
    stream = myCase?.stream ?? 'all',
    occupation = myCase?.occupationCode ?? 'all',
    period = 'all',
  } = filter;
  const remote = useOverview({ stream, occupation }, period);
  const isFiltered = stream !== 'all' || occupation !== 'all';
  const showAllAction = {
    label: 'Show everyone',
    onPress: () => setFilter({ stream: 'all', occupation: 'all' }),
  };
  return (
    <>
      <ChipRow>
        <OptionChip
          label="Stream"
          options={STREAM_OPTIONS}
          value={stream}
          onChange={(value) => setFilter({ ...filter, stream: value })}
        />
        <OccupationChip
          value={occupation}
          onChange={(code) => setFilter({ ...filter, occupation: code ?? 'all' })}
        />
      </ChipRow>
      <RemoteContent remote={remote}>
        {(overview) =>
          overview.cases.count === 0 ? (
            <EmptyState
              icon={ChartColumn}
              title="No timelines to count yet"
              message={
                isFiltered
                  ? 'Nobody here has shared one for this stream and occupation.'
                  : 'Figures appear as people share their dates.'
              }
              action={isFiltered ? showAllAction : OFFICIAL_TIMES_ACTION}
            />
          ) : (
            <>
              <ProcessingTimesCard
                overview={overview}
                period={period}
                onPeriodChange={(value) => setFilter({ ...filter, period: value })}
              />
              <MovementCard movements={overview.movement} />
              <QueueCard queue={overview.queue} />
              <RecentGrantsCard grants={overview.queue.recentGrants} />
            </>
          )
        }
      </RemoteContent>
    </>
  );
}
