import { ApiError } from '@visa-timeline/core/api/errors';
import { findSchemaError } from '@visa-timeline/core/api/validation';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import type { ObjectSchema } from 'joi';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { showErrorToast } from '../../state/use-action';
import { findDateTextError } from '../../ui/date-field';

interface FieldRules<Value> {
  validate: (value: Value) => string | undefined;
}

/** Validates a field with the rule that the backend applies to the same key. */
export function createSchemaRules(schema: ObjectSchema, key: string): FieldRules<unknown> {
  return { validate: (value) => findSchemaError(schema.extract(key), value)?.message };
}

/** Without `today`, a future date is valid. */
export function createDateRules({
  today,
  isRequired,
}: {
  today?: CalendarDate;
  isRequired?: boolean;
}): FieldRules<string> {
  return {
    validate: (text) =>
      isRequired && text.trim() === '' ? 'Enter a date.' : findDateTextError(text, today),
  };
}

/** Shows a failed save beside the field that it names, or as a toast if the form lacks that field. */
export function reportSaveError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldNames: Record<string, Path<Values>>,
): void {
  const fieldName = error instanceof ApiError && fieldNames[error.detail.field ?? ''];
  if (fieldName) form.setError(fieldName, { message: error.message }, { shouldFocus: true });
  else showErrorToast(error);
}
