import type { RecentGrant } from '@visa-timeline/core/api/statistics';
import { SHORT_STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, ListSection } from '../../../ui/list-row';

export function RecentGrantsCard({ grants }: { grants: RecentGrant[] }): ReactNode {
  if (grants.length === 0) return null;
  return (
    <ListSection title="Recent grants">
      {grants.map(({ caseId, occupationTitle, stream, grantedAt, waitDays }) => (
        <ListRow
          key={caseId}
          label={occupationTitle ?? 'Occupation: Not stated'}
          description={[
            formatDate(grantedAt),
            SHORT_STREAM_LABELS[stream],
            formatCount(waitDays, 'day'),
          ].join(' · ')}
          onPress={() => router.push(`/timeline/${caseId}`)}
        />
      ))}
    </ListSection>
  );
}
