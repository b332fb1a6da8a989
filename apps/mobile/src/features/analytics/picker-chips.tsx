import { getOccupationTitle } from '@visa-timeline/core/occupations/occupations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { OccupationSheet } from '../../ui/case/occupation-field';
import { Chip } from '../../ui/chip';
import { type ChoiceProps, RadioList } from '../../ui/choice-fields';
import { Sheet } from '../../ui/sheet';

const ALL_OCCUPATIONS_LABEL = 'All occupations';

/** A chip that shows the chosen option, and opens a sheet of the others. */
export function OptionChip<T>({ onChange, ...choiceProps }: ChoiceProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  function handleChange(nextValue: T): void {
    onChange(nextValue);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioList {...choiceProps} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}

export function OccupationChip({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (code: string | null) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = getOccupationTitle(value) ?? ALL_OCCUPATIONS_LABEL;
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`Occupation: ${valueLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OccupationSheet
          anyLabel={ALL_OCCUPATIONS_LABEL}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
