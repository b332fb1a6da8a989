import { STAGE_LABELS } from '@visa-timeline/core/case/labels';
import { findSequenceError } from '@visa-timeline/core/case/milestone-rules';
import { sortMilestones } from '@visa-timeline/core/case/timeline';
import type { CaseDetails, DatedStage } from '@visa-timeline/core/case/types';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { type IncompleteMilestone, readTimeline } from '@visa-timeline/core/reading/read-timeline';
import { type ReactNode, useMemo, useState } from 'react';
import { Banner } from '../banner';
import { Button } from '../button';
import { Card } from '../card';
import { DateField, findDateTextError, parseDateText } from '../date-field';
import { FactList } from '../fact-list';
import { Sheet } from '../sheet';
import { SheetTextField } from '../sheet-text-field';
import { Caption, Heading } from '../text';
import { CONTROL_HEIGHT } from '../theme';
import { listCaseFacts } from './case-facts';

interface PasteSheetProps {
  today: CalendarDate;
  /** The parent holds it, so that closing the sheet loses nothing. */
  text: string;
  onTextChange: (text: string) => void;
  onConfirm: (details: Partial<CaseDetails>, milestones: DatedStage[]) => void;
  onClose: () => void;
}

function getEntryKey({ stage, text }: IncompleteMilestone): string {
  return `${stage} ${text}`;
}

export function PasteSheet({
  today,
  text,
  onTextChange,
  onConfirm,
  onClose,
}: PasteSheetProps): ReactNode {
  const [dateTextByEntry, setDateTextByEntry] = useState<Record<string, string>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reading = useMemo(() => readTimeline(text, today), [text, today]);

  const questions = reading.incomplete.map((entry) => {
    const dateText = dateTextByEntry[getEntryKey(entry)] ?? '';
    return { entry, dateText, error: findDateTextError(dateText, today) };
  });
  const answeredMilestones = questions.flatMap(({ entry, dateText, error }) => {
    const date = parseDateText(dateText);
    return date && !error ? [{ stage: entry.stage, date }] : [];
  });
  const milestones = sortMilestones([...reading.milestones, ...answeredMilestones]);
  const facts = listCaseFacts(reading, milestones);
  const sequenceError = findSequenceError(milestones);
  const unreadLines = reading.unread.filter((line) =>
    reading.incomplete.every((entry) => entry.text !== line),
  );

  function confirmPaste(): void {
    setIsSubmitted(true);
    if (questions.every(({ error }) => !error)) onConfirm(reading, milestones);
  }

  return (
    <Sheet
      title="Paste my timeline"
      onClose={onClose}
      footer={
        <Button
          label="Use this timeline"
          disabled={facts.length === 0 || sequenceError !== null}
          onPress={confirmPaste}
        />
      }
    >
      <SheetTextField
        label="Your forum signature or note"
        hint="It's read on this device. Nothing is saved until you tap Save."
        placeholder={'186 DE, Chef, VIC\nVisa lodged 7/4/2026'}
        error={reading.error}
        multiline

        autoCorrect={false}
        value={text}
        onChangeText={onTextChange}
        style={{ height: 3 * CONTROL_HEIGHT }}
      />
      {questions.map(({ entry, dateText, error }, index) => (
        <DateField
          key={index}
          label={STAGE_LABELS[entry.stage]}
          hint={`"${entry.text}": ${entry.message} Leave it blank to skip it.`}
          error={isSubmitted ? error : undefined}
          maxDate={today}
          value={dateText}
          onChangeText={(value) =>
            setDateTextByEntry({ ...dateTextByEntry, [getEntryKey(entry)]: value })
          }
        />
      ))}
      {sequenceError && (
        <Banner tone="danger" message={`${sequenceError.message} Correct it in the text above.`} />
      )}
      {facts.length > 0 && (
        <Card>
          <Heading>What we found</Heading>
          <FactList facts={facts} />
        </Card>
      )}
      {unreadLines.length > 0 && (
        <Card>
          <Heading>Not understood</Heading>
          <Caption>{unreadLines.join('\n')}</Caption>
        </Card>
      )}
    </Sheet>
  );
}
