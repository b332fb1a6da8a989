import type { ImportSource } from '@visa-timeline/core/api/moderation';
import { formatCount, formatNumber } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../state/live-queries';
import { useActionBinder } from '../../state/request-actions';
import { ActionRow } from '../../ui/action-row';
import { Card } from '../../ui/card';
import { formatTimestamp } from '../../ui/format-timestamp';
import { RemoteContent } from '../../ui/remote-content';
import { Caption, Text } from '../../ui/text';

function ImportSourceCard({
  id,
  name,
  importedAt,
  caseCount,
  unverifiedCount,
}: ImportSource): ReactNode {
  const bindAction = useActionBinder();
  const review = { label: 'Review', onPress: () => router.push(`/moderation/imports/${id}`) };
  const verification = bindAction({
    label: 'Verify all',
    run: (data) => data.verifyImportSource(id),
    successMessage: 'Import verified',
    confirmation: {
      title: `Verify ${formatCount(unverifiedCount, 'timeline')}?`,
      message: `Every timeline from ${name} will count in the statistics and the estimates.`,
      confirmLabel: 'Verify import',
      confirmVariant: 'primary',
    },
  });
  const removal = bindAction({
    label: 'Remove all',
    isDestructive: true,
    run: (data) => data.removeImportSource(id),
    successMessage: 'Import removed',
    confirmation: {
      title: `Remove ${formatCount(caseCount, 'timeline')}?`,
      message: `Every timeline from ${name} goes, with its comments. A later import won't bring them back.`,
      confirmLabel: 'Remove import',
    },
  });
  return (
    <Card gap="none">
      <Text variant="bodyStrong">{name}</Text>
      <Caption>
        {formatNumber(unverifiedCount)} of {formatNumber(caseCount)} unverified · Imported{' '}
        {formatTimestamp(importedAt)}
      </Caption>
      <ActionRow actions={unverifiedCount > 0 ? [review, verification, removal] : [removal]} />
    </Card>
  );
}

export function ImportSourceList(): ReactNode {
  const sources = useLiveQuery(['import-sources'], (data) => data.listImportSources());
  return (
    <RemoteContent remote={sources} skeletonRowCount={1}>
      {({ items }) =>
        items.length === 0 ? (
          <Card>
            <Text color="muted">There are no imported timelines.</Text>
          </Card>
        ) : (
          items.map((source) => <ImportSourceCard key={source.id} {...source} />)
        )
      }
    </RemoteContent>
  );
}
