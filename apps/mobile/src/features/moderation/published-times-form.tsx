import {
  type PublishedTimes,
  type PublishedTimesInput,
  publishedTimesInputSchema,
} from '@visa-timeline/core/api/published-times';
import type { Stream } from '@visa-timeline/core/case/enums';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useActionBinder } from '../../state/request-actions';
import { useToday } from '../../state/today';
import { useOnlineRequest } from '../../state/use-online-request';
import { Button } from '../../ui/button';
import { DateField, findDateTextError, parseDateText } from '../../ui/date-field';
import { PROCESSING_TIMES_URL } from '../../ui/disclaimer-text';
import { useTextBinding } from '../../ui/form-bindings';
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

function createRules(name: keyof FormValues): {
  validate: (text: string, values: FormValues) => string | undefined;
} {
  return {
    validate: (_text, values) =>
      publishedTimesInputSchema
        .validate(toInput(values), { abortEarly: false })
        .error?.details.find(({ path }) => path[0] === name)?.message,
  };
}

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
  const { control, formState, handleSubmit } = useForm({ values: toFormValues(times) });
  useDiscardGuard(formState.isDirty);
  const dateBinding = useTextBinding(control, 'publishedAt', {
    validate: (text) => (text.trim() === '' ? 'Enter a date.' : findDateTextError(text, today)),
  });

  const saveTimes = handleSubmit((values) =>
    sendRequest({
      run: (data) => data.setPublishedTimes(stream, toInput(values)),
      successMessage: 'Published times saved',
    }),
  );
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
      <TextField
        label="Months for 50%"
        inputMode="decimal"
        {...useTextBinding(control, 'p50Months', createRules('p50Months'))}
      />
      <TextField
        label="Months for 90%"
        inputMode="decimal"
        {...useTextBinding(control, 'p90Months', createRules('p90Months'))}
      />
      <DateField label="Date published" maxDate={today} {...dateBinding} />
      <TextField
        label="Link to the page"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...useTextBinding(control, 'url', createRules('url'))}
      />
      <Button label="Save" isBusy={isPending} onPress={() => void saveTimes()} />
      {times && <Button variant="danger" label={deletion.label} onPress={deletion.onPress} />}
    </Column>
  );
}
