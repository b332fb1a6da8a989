import { getOccupationTitle } from '@visa-timeline/core/occupations/occupations';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { FieldProps } from '../field';
import { SelectField } from '../select-field';
import { Sheet } from '../sheet';
import type { OccupationSearchProps } from './occupation-search';

const OccupationSearch = lazy(async () => ({
  default: (await import('./occupation-chunk')).OccupationSearch,
}));

interface OccupationFieldProps extends Omit<FieldProps, 'label'> {
  value: string | null;
  onChange: (code: string | null) => void;
  anyLabel?: string;
}

export function OccupationSheet({
  anyLabel,
  onSelect,
  onClose,
}: OccupationSearchProps & { onClose: () => void }): ReactNode {
  function handleSelect(code: string | null): void {
    onSelect(code);
    onClose();
  }
  return (
    <Sheet title="Occupation" isFullHeight onClose={onClose}>
      <Suspense fallback={<ActivityIndicator aria-label="Loading" />}>
        <OccupationSearch anyLabel={anyLabel} onSelect={handleSelect} />
      </Suspense>
    </Sheet>
  );
}

export function OccupationField({
  value,
  onChange,
  anyLabel,
  ...fieldProps
}: OccupationFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        label="Occupation"
        valueLabel={value && `${getOccupationTitle(value)} (${value})`}
        placeholder={anyLabel ?? 'Search by title or code'}

        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OccupationSheet anyLabel={anyLabel} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
