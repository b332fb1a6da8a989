import type { PublishedTimes } from '@visa-timeline/core/api/published-times';
import type { Stream } from '@visa-timeline/core/case/enums';
import { SHORT_STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { formatCount } from '@visa-timeline/core/text/format-count';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCardStyle } from '../../../ui/card';
import { PROCESSING_TIMES_URL } from '../../../ui/disclaimer-text';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

interface PublishedTimesCardProps {
  stream: Stream;
  times: PublishedTimes | null;
  /** True when there is no forecast, which makes these times the answer. */
  isHeadline: boolean;
}

export function PublishedTimesCard({
  stream,
  times,
  isHeadline,
}: PublishedTimesCardProps): ReactNode {
  const cardStyle = useCardStyle();
  const variant = isHeadline ? 'headline' : 'bodyStrong';
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(times?.url ?? PROCESSING_TIMES_URL)}
      style={cardStyle}
    >
      <Row>
        {times ? (
          <Column fill>
            <Caption>The department's times for {SHORT_STREAM_LABELS[stream]}</Caption>
            <Text variant={variant}>50% in {formatCount(times.p50Months, 'month')}</Text>
            <Text variant={variant}>90% in {formatCount(times.p90Months, 'month')}</Text>
            <Caption>Published {formatDate(times.publishedAt)}</Caption>
          </Column>
        ) : (
          <Text variant="bodyStrong" style={{ flex: 1 }}>
            See the department's own times
          </Text>
        )}
        <Icon icon={ExternalLink} />
      </Row>
    </Touchable>
  );
}
