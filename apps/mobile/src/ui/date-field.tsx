import { findDateError } from '@visa-timeline/core/case/milestone-rules';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { readDate } from '@visa-timeline/core/reading/read-date';
import type { ReactNode } from 'react';
import { DatePickerButton } from './date-picker-button';
import { TextField, type TextFieldProps } from './text-field';

interface DateFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  maxDate?: CalendarDate;
}

/** Returns null for text that is blank or not a date. */
export function parseDateText(text: string): CalendarDate | null {
  const reading = readDate(text);
  return 'date' in reading ? reading.date : null;
}

/** Blank text is valid. So is a future date, unless `today` is given. */
export function findDateTextError(text: string, today?: CalendarDate): string | undefined {
  if (text.trim() === '') return undefined;
  const reading = readDate(text);
  if ('error' in reading) return reading.message;
  return today && findDateError(reading.date, today)?.message;
}

/** Holds text, so a date can be typed or picked. Its hint shows how the text was read. */
export function DateField({ maxDate, hint, ...props }: DateFieldProps): ReactNode {
  const date = parseDateText(props.value);
  const readingHint = date && formatDate(date) !== props.value && formatDate(date);
  return (
    <TextField
      placeholder="Day/month/year"
      autoCorrect={false}
      autoComplete="off"
      keyboardType="numbers-and-punctuation"
      {...props}
      hint={[readingHint, hint].filter(Boolean).join('\n')}
      accessory={
        <DatePickerButton
          label={`Open the calendar for ${props.label}`}
          value={date}
          maxDate={maxDate}
          onChange={(pickedDate) => props.onChangeText(formatDate(pickedDate))}
        />
      }
    />
  );
}
