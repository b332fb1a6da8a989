import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { Button } from '../../../ui/button';
import { Caption } from '../../../ui/text';
import type { CaseFormValues } from './case-form-values';

/** Counts the errors too, because their fields can be scrolled out of view. */
export function SaveFooter({
  control,
  onSave,
}: {
  control: Control<CaseFormValues>;
  onSave: () => void;
}): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  const errorCount = Object.keys(errors).length;
  return (
    <>
      {errorCount > 0 && (
        <Caption color="danger" align="center">
          Not saved: {formatCount(errorCount, 'answer')} to check.
        </Caption>
      )}
      <Button label="Save" isBusy={isSubmitting} onPress={onSave} />
    </>
  );
}
