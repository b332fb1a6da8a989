import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsRecordLoading, useMyCase } from '../../state/my-case';
import { useRefetchActiveQueries } from '../../state/query-client';
import type { Option } from '../../ui/choice-fields';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Skeleton } from '../../ui/skeleton';
import { OverviewTab } from './overview/overview-tab';
import { PlaceInLineTab } from './place-in-line/place-in-line-tab';

type AnalyticsTab = 'overview' | 'place-in-line';

const TAB_OPTIONS: Option<AnalyticsTab>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'place-in-line', label: 'Place In Line' },
];

export function AnalyticsScreen(): ReactNode {
  const tab = useLocalSearchParams().tab === 'place-in-line' ? 'place-in-line' : 'overview';
  const myCase = useMyCase() ?? null;
  // The case sets each tab's defaults, so a request made before it is read would be wasted.
  const isRecordLoading = useIsRecordLoading();
  const refetchQueries = useRefetchActiveQueries();
  const TabContent = tab === 'overview' ? OverviewTab : PlaceInLineTab;
  return (
    <Screen kind="tab" title="Analytics" onRefresh={refetchQueries}>
      <SegmentedControl
        label="Analytics"
        options={TAB_OPTIONS}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {isRecordLoading ? <Skeleton /> : <TabContent myCase={myCase} />}
    </Screen>
  );
}
