import type { CaseFilter } from '@visa-timeline/core/api/case-list';
import type { CaseSummary } from '@visa-timeline/core/api/cases';
import { formatQueryString } from '@visa-timeline/core/api/query-string';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  type CaseList as CaseListData,
  type CaseListState,
  useCaseList,
} from '../../state/case-queries';
import { useToday } from '../../state/today';
import { Banner } from '../../ui/banner';
import { CaseSummaryCard } from '../../ui/case/case-summary-card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { RemoteContent } from '../../ui/remote-content';
import { Skeleton } from '../../ui/skeleton';
import { Caption } from '../../ui/text';
import { CONTENT_COLUMN_STYLE, SPACING } from '../../ui/theme';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { describeFilter, describeOrder } from './describe-filter';

interface CaseListProps {
  filter: CaseFilter;
  onClearFilter: () => void;
}

function ListSummary({
  list,
  filter,
  onClearFilter,
}: CaseListProps & { list: CaseListData }): ReactNode {
  if (list.total === 0) {
    return describeFilter(filter).length > 0 ? (
      <EmptyState
        icon={SearchX}
        title="No timelines match; loosen a filter."
        action={{ label: 'See all timelines', onPress: onClearFilter }}
      />
    ) : (
      <EmptyState
        icon={Users}
        title="No timelines yet"
        message="Shared timelines appear here. Yours can be the first."
        action={{ label: 'Go to My Timeline', onPress: () => router.navigate('/') }}
      />
    );
  }
  return (
    <>
      {list.isWidened && (
        <Banner
          tone="accent"
          message="Fewer than 10 timelines share this occupation, so this shows the whole stream."
        />
      )}
      <Caption>
        {formatCount(list.total, 'timeline')} · {describeOrder(filter)}
      </Caption>
    </>
  );
}

function NextPageStatus({ list }: { list: CaseListState }): ReactNode {
  if (!list.data || !list.hasNextPage) return null;
  if (!list.isNextPageFailed) return <Skeleton rowCount={1} />;
  return (
    <Banner
      message="Couldn't load more timelines."
      action={{ label: 'Retry', onPress: list.loadNextPage }}
    />
  );
}

const CaseRow = memo(function CaseRow({ summary }: { summary: CaseSummary }) {
  return (
    <View style={styles.row}>
      <CaseSummaryCard
        summary={summary}
        today={useToday()}
        onPress={() => router.push(`/timeline/${summary.id}`)}
      />
    </View>
  );
});

/** Rows are not recycled, because that would shuffle the order in which a keyboard reaches them. */
export function CaseList({ filter, onClearFilter }: CaseListProps): ReactNode {
  const list = useCaseList(filter);
  const refreshProps = usePullToRefresh(list.refresh);
  return (
    <FlatList
      // A new filter starts at the top.
      key={formatQueryString(filter)}
      {...refreshProps}
      data={list.data?.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CaseRow summary={item} />}
      windowSize={5}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={
        <Column gap="md" style={styles.row}>
          <RemoteContent remote={list}>
            {(data) => <ListSummary list={data} filter={filter} onClearFilter={onClearFilter} />}
          </RemoteContent>
        </Column>
      }
      ListFooterComponent={
        <View style={styles.row}>
          <NextPageStatus list={list} />
        </View>
      }
    />
  );
}

/** Aligns controls above a `CaseList` with its rows. */
export function CaseListToolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.row, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  toolbar: { paddingBottom: SPACING.sm },
});
