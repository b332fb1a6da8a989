import type { CaseSummary } from '@visa-timeline/core/api/cases';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useLiveList } from '../../state/live-queries';
import { createRemoval, createVerification } from '../../state/moderator-actions';
import { useActionBinder } from '../../state/request-actions';
import { useToday } from '../../state/today';
import { ActionRow } from '../../ui/action-row';
import { Card } from '../../ui/card';
import { CaseSummaryContent } from '../../ui/case/case-summary-card';
import { EmptyState } from '../../ui/empty-state';
import { RemoteContent } from '../../ui/remote-content';
import { ShowMoreButton } from '../../ui/show-more-button';
import { Caption } from '../../ui/text';
import { ModeratorScreen } from './moderator-screen';

function UnverifiedCase({ summary }: { summary: CaseSummary }): ReactNode {
  const bindAction = useActionBinder();
  return (
    <Card gap="none">
      <CaseSummaryContent summary={summary} today={useToday()} />
      <ActionRow
        actions={[
          { label: 'View', onPress: () => router.push(`/timeline/${summary.id}`) },
          bindAction(createVerification(summary)),
          bindAction(createRemoval(summary.id)),
        ]}
      />
    </Card>
  );
}

function UnverifiedCaseList({ sourceId }: { sourceId: string }): ReactNode {
  const cases = useLiveList(['unverified-cases', sourceId], (data, cursor) =>
    data.listUnverifiedCases(sourceId, cursor),
  );
  return (
    <RemoteContent remote={cases}>
      {({ items, total }) =>
        total === 0 ? (
          <EmptyState icon={ShieldCheck} title="Nothing left to verify" />
        ) : (
          <>
            <Caption>{formatCount(total, 'timeline')} to verify</Caption>
            {items.map((summary) => (
              <UnverifiedCase key={summary.id} summary={summary} />
            ))}
            <ShowMoreButton pager={cases} />
          </>
        )
      }
    </RemoteContent>
  );
}

export function ImportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ModeratorScreen title="Unverified timelines">
      <UnverifiedCaseList sourceId={id} />
    </ModeratorScreen>
  );
}
