import type { CaseSummary } from '@visa-timeline/core/api/cases';
import { isOutcomeStage, type Stage } from '@visa-timeline/core/case/enums';
import { SHORT_STREAM_LABELS, STAGE_LABELS } from '@visa-timeline/core/case/labels';
import { countDaysWaited, isCaseActive } from '@visa-timeline/core/case/timeline';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { formatShortMonth } from '@visa-timeline/core/dates/format-date';
import { formatNumber, selectNounForm } from '@visa-timeline/core/text/format-count';
import type { ReactNode } from 'react';
import { Badge } from '../badge';
import { Card, useCardStyle } from '../card';
import { Column, Row, SplitRow } from '../layout';
import { Caption, Text } from '../text';
import type { Tone } from '../theme';
import { Touchable } from '../touchable';

interface CaseSummaryProps {
  summary: CaseSummary;
  today: CalendarDate;
}

export function getStageTone(stage: Stage): Tone {
  if (stage === 'visa_granted') return 'success';
  if (stage === 'further_info_requested') return 'attention';
  return isOutcomeStage(stage) ? 'neutral' : 'accent';
}

export function CaseSummaryContent({ summary, today }: CaseSummaryProps): ReactNode {
  const { stream, state, visaLodgedAt, currentStage } = summary;
  const daysWaited = countDaysWaited(summary, today);
  const lodgement = visaLodgedAt ? `Lodged ${formatShortMonth(visaLodgedAt)}` : 'No lodgement date';
  return (
    <Column gap="sm">
      <Column>
        <SplitRow align="flex-start">
          <Text variant="bodyStrong" style={{ flexGrow: 1, flexBasis: '60%' }}>
            {summary.occupationTitle ?? 'Occupation: Not stated'}
          </Text>
          {daysWaited !== null && (
            <Caption>
              <Text variant="bodyStrong">{formatNumber(daysWaited)}</Text>{' '}
              {selectNounForm(daysWaited, 'day')}
            </Caption>
          )}
        </SplitRow>
        <Caption>
          {[SHORT_STREAM_LABELS[stream], state ?? 'State: Not stated', lodgement].join(' · ')}
        </Caption>
      </Column>
      <Row wrap gap="xs">
        {currentStage && (
          <Badge label={STAGE_LABELS[currentStage]} tone={getStageTone(currentStage)} />
        )}
        {!isCaseActive(summary, today) && <Badge label="Inactive" />}
        {summary.source === 'imported' && (
          <Badge label={summary.verified ? 'Imported' : 'Unverified import'} />
        )}
        {summary.isMine && <Badge label="You" />}
        <Caption style={{ marginLeft: 'auto' }}>
          {(summary.visibility === 'public' && summary.nickname) || summary.label}
        </Caption>
      </Row>
    </Column>
  );
}

export function CaseSummaryCard({
  onPress,
  ...props
}: CaseSummaryProps & { onPress?: () => void }): ReactNode {
  const cardStyle = useCardStyle();
  const content = <CaseSummaryContent {...props} />;
  if (!onPress) return <Card>{content}</Card>;
  return (
    <Touchable role="button" testID="case-card" onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}
