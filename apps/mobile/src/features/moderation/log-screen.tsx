import type { LogEntry, ModerationAction } from '@visa-timeline/core/api/moderation';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useLiveList } from '../../state/live-queries';
import { EmptyState } from '../../ui/empty-state';
import { formatTimestamp } from '../../ui/format-timestamp';
import { Column } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list-row';
import { RemoteContent } from '../../ui/remote-content';
import { ShowMoreButton } from '../../ui/show-more-button';
import { Caption, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ModeratorScreen } from './moderator-screen';

const ACTION_LABELS: Record<ModerationAction, string> = {
  hide_comment: 'Hid a comment',
  restore_comment: 'Restored a comment',
  hide_text: 'Hid a nickname and notes',
  restore_text: 'Restored a nickname and notes',
  verify_case: 'Verified a timeline',
  unverify_case: 'Marked a timeline unverified',
  remove_case: 'Removed an imported timeline',
  dismiss_claims: 'Dismissed "This is mine"',
  verify_import: 'Verified an import',
  remove_import: 'Removed an import',
  ban_author: 'Stopped an author from posting',
  lift_ban: 'Allowed an author to post',
  set_published_times: 'Set published times',
  delete_published_times: 'Deleted published times',
};

function LogRow({ action, caseId, detail, isMine, createdAt }: LogEntry): ReactNode {
  const label = ACTION_LABELS[action];
  const description = [detail, isMine ? 'You' : 'Another moderator', formatTimestamp(createdAt)]
    .filter(Boolean)
    .join(' · ');
  if (caseId)
    return (
      <ListRow
        label={label}
        description={description}
        onPress={() => router.push(`/timeline/${caseId}`)}
      />
    );
  return (
    <Column accessible style={{ paddingVertical: SPACING.md }}>
      <Text variant="bodyStrong">{label}</Text>
      <Caption>{description}</Caption>
    </Column>
  );
}

function LogList(): ReactNode {
  const log = useLiveList(['moderation-log'], (data, cursor) => data.listLogEntries(cursor));
  return (
    <RemoteContent remote={log}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={ScrollText} title="No actions yet" />
        ) : (
          <>
            <ListSection>
              {items.map((entry) => (
                <LogRow key={entry.serial} {...entry} />
              ))}
            </ListSection>
            <ShowMoreButton pager={log} />
          </>
        )
      }
    </RemoteContent>
  );
}

export function LogScreen(): ReactNode {
  return (
    <ModeratorScreen title="Action log">
      <LogList />
    </ModeratorScreen>
  );
}
