import { MAX_NOTE_LENGTH, milestoneSchema } from '@visa-timeline/core/api/case-schemas';
import { DEFAULT_REPLY_DAYS } from '@visa-timeline/core/case/dates-to-watch';
import type { Visibility } from '@visa-timeline/core/case/enums';
import { STAGE_LABELS } from '@visa-timeline/core/case/labels';
import { findTimelineHint } from '@visa-timeline/core/case/milestone-rules';
import { suggestStages } from '@visa-timeline/core/case/suggest-stages';
import type { DatedStage } from '@visa-timeline/core/case/types';
import { addDays } from '@visa-timeline/core/dates/calendar-date';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { countCodePoints } from '@visa-timeline/core/text/code-points';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useToday } from '../../../state/today';
import { Chip, ChipRow } from '../../../ui/chip';
import { buildOptions, ChipsField } from '../../../ui/choice-fields';
import { DateField, parseDateText } from '../../../ui/date-field';
import { useChoiceBinding, useTextBinding } from '../../../ui/form-bindings';
import { Column } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { createDateRules, createSchemaRules } from '../form-validation';
import type { MilestoneFormValues } from './milestone-form-values';

interface MilestoneFieldsProps {
  control: Control<MilestoneFormValues>;
  otherMilestones: readonly DatedStage[];
  visibility: Visibility;
}

export function MilestoneFields({
  control,
  otherMilestones,
  visibility,
}: MilestoneFieldsProps): ReactNode {
  const today = useToday();
  const isRequest = useWatch({ control, name: 'stage' }) === 'further_info_requested';
  const stageField = useChoiceBinding(
    control,
    'stage',
    createSchemaRules(milestoneSchema, 'stage'),
  );
  const dateField = useTextBinding(control, 'date', createDateRules({ today, isRequired: true }));
  const dueDateField = useTextBinding(
    control,
    'dueDate',
    isRequest ? createDateRules({}) : { validate: () => true },
  );
  const noteField = useTextBinding(control, 'note', createSchemaRules(milestoneSchema, 'note'));

  const stage = stageField.value;
  const date = parseDateText(dateField.value);
  const hasEarlierHint = findTimelineHint(otherMilestones) !== null;
  const orderHint =
    stage && date && !hasEarlierHint
      ? findTimelineHint([...otherMilestones, { stage, date }])
      : null;
  const noteAudience =
    visibility === 'public'
      ? 'Your timeline is Public, so anyone can read this note.'
      : 'Only you can read this note, unless you make your timeline Public.';

  return (
    <>
      <ChipsField
        {...stageField}
        label="Stage"
        hint={stage === 'refused' ? 'For a refusal of the nomination or of the visa.' : undefined}
        options={buildOptions(suggestStages(otherMilestones), STAGE_LABELS)}
      />
      <Column gap="xs">
        <DateField {...dateField} label="Date" maxDate={today} hint={orderHint ?? undefined} />
        <ChipRow>
          <Chip label="Today" onPress={() => dateField.onChangeText(formatDate(today))} />
          <Chip
            label="Yesterday"
            onPress={() => dateField.onChangeText(formatDate(addDays(today, -1)))}
          />
        </ChipRow>
      </Column>
      {isRequest && (
        <DateField
          {...dueDateField}
          label="Reply date on your letter (optional)"
          hint={`Left blank, the app counts ${DEFAULT_REPLY_DAYS} days from the request.`}
        />
      )}
      <TextField
        {...noteField}
        label="Note (optional)"
        multiline
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={false}
        hint={`${noteAudience} ${countCodePoints(noteField.value.trim())}/${MAX_NOTE_LENGTH}`}
      />
    </>
  );
}
