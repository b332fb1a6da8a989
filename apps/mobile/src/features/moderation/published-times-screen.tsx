import type { PublishedTimes } from '@visa-timeline/core/api/published-times';
import { type Stream, STREAMS } from '@visa-timeline/core/case/enums';
import { STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../state/live-queries';
import { ListRow, ListSection } from '../../ui/list-row';
import { RemoteContent } from '../../ui/remote-content';
import { Caption } from '../../ui/text';
import { ModeratorScreen } from './moderator-screen';
import { PublishedTimesForm } from './published-times-form';

function describeTimes(times: PublishedTimes | undefined): string {
  if (!times) return 'Not entered';
  return `${times.p50Months} and ${times.p90Months} months · ${formatDate(times.publishedAt)}`;
}

/** Shows the form of `editedStream`, or the list of streams if it is undefined. */
function PublishedTimesContent({ editedStream }: { editedStream: Stream | undefined }): ReactNode {
  const remote = useLiveQuery(['published-times'], (data) => data.listPublishedTimes());

  function findTimes(stream: Stream): PublishedTimes | undefined {
    return remote.data?.items.find((times) => times.stream === stream);
  }

  return (
    <RemoteContent remote={remote}>
      {() =>
        editedStream ? (
          <PublishedTimesForm stream={editedStream} times={findTimes(editedStream)} />
        ) : (
          <ListSection>
            {STREAMS.map((stream) => (
              <ListRow
                key={stream}
                label={STREAM_LABELS[stream]}
                description={describeTimes(findTimes(stream))}
                onPress={() => router.push(`/moderation/published-times?stream=${stream}`)}
              />
            ))}
          </ListSection>
        )
      }
    </RemoteContent>
  );
}

export function PublishedTimesScreen(): ReactNode {
  const params = useLocalSearchParams<{ stream?: string }>();
  const editedStream = STREAMS.find((stream) => stream === params.stream);
  return (
    <ModeratorScreen title={editedStream ? STREAM_LABELS[editedStream] : 'Published times'}>
      <Caption>
        Copy the processing times from the department's page. Place In Line shows them with their
        date and link.
      </Caption>
      <PublishedTimesContent editedStream={editedStream} />
    </ModeratorScreen>
  );
}
