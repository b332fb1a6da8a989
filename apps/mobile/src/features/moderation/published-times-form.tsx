import {
  type PublishedTimes,
  type PublishedTimesInput,
  publishedTimesInputSchema,
} from '@visa-timeline/core/api/published-times';
import type { Stream } from '@visa-timeline/core/case/enums';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useActionBinder } from '../../state/request-actions';
import { useToday } from '../../state/today';
import { useOnlineRequest } from '../../state/use-online-request';
import { Button } from '../../ui/button';
import { DateField, findDateTextError, parseDateText } from '../../ui/date-field';
import { PROCESSING_TIMES_URL } from '../../ui/disclaimer-text';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { useDiscardGuard } from '../../ui/use-discard-guard';

type FormValues = Record<keyof PublishedTimesInput, string>;

function toFormValues(times: PublishedTimes | undefined): FormValues {
  return {
    p50Months: String(times?.p50Months ?? ''),
    p90Months: String(times?.p90Months ?? ''),
    publishedAt: times ? formatDate(times.publishedAt) : '',
    url: times?.url ?? PROCESSING_TIMES_URL,
  };
}

/** The decimal keypad has a comma in many locales. */
function parseMonths(text: string): number {
  return Number(text.replace(',', '.'));
}

function toInput({ p50Months, p90Months, publishedAt, url }: FormValues): PublishedTimesInput {
  return {
    p50Months: parseMonths(p50Months),
    p90Months: parseMonths(p90Months),
    publishedAt: parseDateText(publishedAt) ?? '',
    url,
  };
}

function findErrors(values: FormValues, today: CalendarDate): Partial<FormValues> {
  const { error } = publishedTimesInputSchema.validate(toInput(values), { abortEarly: false });
  const messages = (error?.details ?? []).map(
    ({ path, message }) => [path.join(), message] as const,
  );
  const isDateBlank = values.publishedAt.trim() === '';
  return {
    ...Object.fromEntries(messages),
    publishedAt: isDateBlank ? 'Enter a date.' : findDateTextError(values.publishedAt, today),
  };
}

// It does without react-hook-form, which a second route would move into the web's first load.
export function PublishedTimesForm({
  stream,
  times,
}: {
  stream: Stream;
  times: PublishedTimes | undefined;
}): ReactNode {
  const today = useToday();
  const { sendRequest, isPending } = useOnlineRequest();
  const bindAction = useActionBinder();
  const [edits, setEdits] = useState<Partial<FormValues> | null>(null);
  const [errors, setErrors] = useState<Partial<FormValues>>({});
  const values = { ...toFormValues(times), ...edits };
  useDiscardGuard(edits !== null);

  function bindField(
    name: keyof FormValues,
  ): Pick<ComponentProps<typeof DateField>, 'value' | 'error' | 'onChangeText'> {
    return {
      value: values[name],
      error: errors[name],
      onChangeText: (text) => {
        setEdits({ ...edits, [name]: text });
        setErrors({ ...errors, [name]: undefined });
      },
    };
  }

  function saveTimes(): void {
    const foundErrors = findErrors(values, today);
    setErrors(foundErrors);
    if (Object.values(foundErrors).some(Boolean)) return;
    sendRequest({
      run: (data) => data.setPublishedTimes(stream, toInput(values)),
      successMessage: 'Published times saved',
      onRefetched: () => setEdits(null),
    });
  }

  const deletion = bindAction({
    label: 'Delete these times',
    run: (data) => data.deletePublishedTimes(stream),
    successMessage: 'Published times deleted',
    confirmation: {
      title: 'Delete these times?',
      message: 'Place In Line will stop showing them.',
      confirmLabel: 'Delete times',
    },
  });

  return (
    <Column gap="lg">
      <TextField label="Months for 50%" inputMode="decimal" {...bindField('p50Months')} />
      <TextField label="Months for 90%" inputMode="decimal" {...bindField('p90Months')} />
      <DateField label="Date published" maxDate={today} {...bindField('publishedAt')} />
      <TextField
        label="Link to the page"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindField('url')}
      />
      <Button label="Save" isBusy={isPending} onPress={saveTimes} />
      {times && <Button variant="danger" label={deletion.label} onPress={deletion.onPress} />}
    </Column>
  );
}
