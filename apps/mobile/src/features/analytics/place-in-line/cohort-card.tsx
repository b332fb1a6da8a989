import type { CasesLikeYours, Position } from '@visa-timeline/core/api/statistics';
import type { Stream } from '@visa-timeline/core/case/enums';
import { SHORT_STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { formatCount, formatNumber } from '@visa-timeline/core/text/format-count';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../../ui/badge';
import { TextButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Divider, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Caption, Heading, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { CountRow } from '../count-links';
import { PercentileChart } from './percentile-chart';

function describeCounts({ day, reached, grantedByDay, waiting, inactive }: CasesLikeYours): string {
  const share = `${formatNumber(grantedByDay.count)} of the ${formatNumber(reached.count)} lodged at least ${formatCount(day, 'day')} ago`;
  return `${share}. The rest include ${formatNumber(waiting.count)} waiting and ${formatNumber(inactive.count)} inactive.`;
}

function CohortSheet({
  position: { cohort, casesLikeYours: similar },
  onClose,
}: {
  position: Position;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Cases like yours" onClose={onClose}>
      <Column>
        <Caption>Lodged within 90 days of you</Caption>
        <CountRow label="Granted so far" cases={cohort.granted} onOpen={onClose} />
        <CountRow label="Still waiting" cases={cohort.waiting} onOpen={onClose} />
      </Column>
      {similar && (
        <Column>
          <Caption>
            The percentage counts these. Some inactive people never report their grant.
          </Caption>
          <CountRow
            label={`Lodged at least ${formatCount(similar.day, 'day')} ago`}
            cases={similar.reached}
            onOpen={onClose}
          />
          <CountRow
            label={`Granted by day ${similar.day}`}
            cases={similar.grantedByDay}
            onOpen={onClose}
          />
          <CountRow label="Granted later" cases={similar.grantedLater} onOpen={onClose} />
          <CountRow label="Waiting and active" cases={similar.waiting} onOpen={onClose} />
          <CountRow label="Inactive" cases={similar.inactive} onOpen={onClose} />
          <CountRow label="Refused" cases={similar.refused} onOpen={onClose} />
          <CountRow label="Withdrawn" cases={similar.withdrawn} onOpen={onClose} />
        </Column>
      )}
    </Sheet>
  );
}

interface CohortCardProps {
  stream: Stream;
  position: Position;
  isWaiting: boolean;
}

export function CohortCard({ stream, position, isWaiting }: CohortCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { cohort, casesLikeYours, daysWaited } = position;

  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Column>
        <Heading>
          Cases like yours
          {casesLikeYours && `: ${casesLikeYours.percent}% granted by day ${casesLikeYours.day}`}
        </Heading>
        {casesLikeYours && <Caption>{describeCounts(casesLikeYours)}</Caption>}
      </Column>
      {cohort.isWidened && (
        <Row>
          <Badge label={`Wider match: all ${SHORT_STREAM_LABELS[stream]} occupations`} />
        </Row>
      )}
      {cohort.percentiles ? (
        <PercentileChart percentiles={cohort.percentiles} daysWaited={daysWaited} />
      ) : (
        <Text variant="subtitle">Not enough data</Text>
      )}
      <Column>
        <Caption>
          Lodged within 90 days of you: {formatNumber(cohort.granted.count)} granted so far,{' '}
          {formatNumber(cohort.waiting.count)} still waiting.
          {cohort.percentiles &&
            ' The marks show the day by which 50%, 75% and 90% of those grants had come.'}
        </Caption>
        <TextButton label="See these cases" onPress={() => setIsSheetOpen(true)} />
        {isWaiting && (
          <>
            <Divider />
            <CountRow label="Lodged before you, still waiting" cases={position.ahead} />
          </>
        )}
      </Column>
      {isSheetOpen && <CohortSheet position={position} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
