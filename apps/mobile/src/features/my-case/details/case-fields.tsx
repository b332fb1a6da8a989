import { caseDetailsSchema } from '@visa-timeline/core/api/case-schemas';
import { STATES, STREAMS } from '@visa-timeline/core/case/enums';
import { STAGE_LABELS, STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useToday } from '../../../state/today';
import { IconButton } from '../../../ui/button';
import { OccupationField } from '../../../ui/case/occupation-field';
import { buildOptions, ChipsField, RadioField } from '../../../ui/choice-fields';
import { DateField } from '../../../ui/date-field';
import { Field } from '../../../ui/field';
import { useChoiceBinding, useTextBinding } from '../../../ui/form-bindings';
import { Row, SplitRow } from '../../../ui/layout';
import { ListSection } from '../../../ui/list-row';
import { Caption, Text } from '../../../ui/text';
import { createDateRules, createSchemaRules } from '../form-validation';
import type { CaseFormValues } from './case-form-values';

function AddedMilestones({ control }: { control: Control<CaseFormValues> }): ReactNode {
  const { value: milestones, onChange } = useChoiceBinding(control, 'addedMilestones');
  if (milestones.length === 0) return null;
  return (
    <Field label="Milestones to add">
      <ListSection>
        {milestones.map((milestone, index) => (
          <Row key={index}>
            <SplitRow fill>
              <Text>{STAGE_LABELS[milestone.stage]}</Text>
              <Caption>{formatDate(milestone.date)}</Caption>
            </SplitRow>
            <IconButton
              icon={X}
              label={`Leave out ${STAGE_LABELS[milestone.stage]}`}
              onPress={() => onChange(milestones.filter((other) => other !== milestone))}
            />
          </Row>
        ))}
      </ListSection>
    </Field>
  );
}

export function CaseFields({ control }: { control: Control<CaseFormValues> }): ReactNode {
  const today = useToday();
  const streamField = useChoiceBinding(
    control,
    'stream',
    createSchemaRules(caseDetailsSchema, 'stream'),
  );
  const occupationField = useChoiceBinding(
    control,
    'occupationCode',
    createSchemaRules(caseDetailsSchema, 'occupationCode'),
  );
  const stateField = useChoiceBinding(
    control,
    'state',
    createSchemaRules(caseDetailsSchema, 'state'),
  );
  const nominationField = useTextBinding(control, 'nomination_lodged', createDateRules({ today }));
  const visaField = useTextBinding(control, 'visa_lodged', createDateRules({ today }));
  return (
    <>
      <RadioField {...streamField} label="Stream" options={buildOptions(STREAMS, STREAM_LABELS)} />
      <OccupationField {...occupationField} />
      <ChipsField {...stateField} label="State or territory" options={buildOptions(STATES)} />
      <DateField {...nominationField} label={STAGE_LABELS.nomination_lodged} maxDate={today} />
      <DateField
        {...visaField}
        label={STAGE_LABELS.visa_lodged}
        maxDate={today}
        hint={
          visaField.value === ''
            ? "Leave a date blank if you don't know it or it hasn't happened yet."
            : undefined
        }
      />
      <AddedMilestones control={control} />
    </>
  );
}
