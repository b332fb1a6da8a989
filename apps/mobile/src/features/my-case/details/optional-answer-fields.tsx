import { OPTIONAL_ANSWERS, type OptionalAnswer } from '@visa-timeline/core/case/enums';
import { NOT_STATED_LABEL, OPTIONAL_ANSWER_LABELS } from '@visa-timeline/core/case/labels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, type Option } from '../../../ui/choice-fields';
import { useChoiceBinding } from '../../../ui/form-bindings';
import { Column } from '../../../ui/layout';
import { ListRow, ListSection } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme';
import type { CaseFormValues } from './case-form-values';

const ANSWER_OPTIONS: Option<boolean | null>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: NOT_STATED_LABEL },
];

function AnswerField({
  control,
  name,
}: {
  control: Control<CaseFormValues>;
  name: OptionalAnswer;
}): ReactNode {
  return (
    <ChipsField
      {...useChoiceBinding(control, name)}
      label={OPTIONAL_ANSWER_LABELS[name]}
      options={ANSWER_OPTIONS}
    />
  );
}

export function OptionalAnswerFields({ control }: { control: Control<CaseFormValues> }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const answeredCount = useWatch({ control, name: OPTIONAL_ANSWERS }).filter(
    (answer) => answer !== null,
  ).length;
  return (
    <ListSection>
      <ListRow
        label="More about your case (optional)"
        description={
          answeredCount > 0
            ? `${answeredCount} of ${OPTIONAL_ANSWERS.length} answered`
            : 'Four answers that can sharpen your estimate'
        }
        isExpanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="md" style={{ paddingVertical: SPACING.md }}>
          {OPTIONAL_ANSWERS.map((name) => (
            <AnswerField key={name} control={control} name={name} />
          ))}
        </Column>
      )}
    </ListSection>
  );
}
