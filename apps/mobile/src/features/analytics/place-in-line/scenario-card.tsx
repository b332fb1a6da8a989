import { STREAMS } from '@visa-timeline/core/case/enums';
import { STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { type ReactNode, useState } from 'react';
import type { Scenario } from '../../../state/analytics-filters';
import { useToday } from '../../../state/today';
import { TextButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipRow } from '../../../ui/chip';
import { buildOptions } from '../../../ui/choice-fields';
import { DateField, findDateTextError, parseDateText } from '../../../ui/date-field';
import { Heading } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { OccupationChip, OptionChip } from '../picker-chips';

export function ScenarioCard({
  scenario,
  onChange,
}: {
  scenario: Scenario;
  onChange: (scenario: Scenario) => void;
}): ReactNode {
  const today = useToday();
  const [dateText, setDateText] = useState(
    scenario.visaLodgedAt ? formatDate(scenario.visaLodgedAt) : '',
  );
  const [isFocused, setIsFocused] = useState(false);

  function changeDate(text: string): void {
    setDateText(text);
    const date = findDateTextError(text, today) ? null : parseDateText(text);
    onChange({ ...scenario, visaLodgedAt: date ?? undefined });
  }

  const isTypingDate = isFocused && parseDateText(dateText) === null;
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Heading>See where a case would stand</Heading>
      <ChipRow>
        <OptionChip
          label="Stream"
          options={buildOptions(STREAMS, STREAM_LABELS)}
          value={scenario.stream ?? null}
          onChange={(stream) => onChange({ ...scenario, stream })}
        />
        <OccupationChip
          value={scenario.occupation ?? null}
          onChange={(code) => onChange({ ...scenario, occupation: code ?? undefined })}
        />
      </ChipRow>
      <DateField
        label="Visa lodged"
        maxDate={today}
        value={dateText}
        error={isTypingDate ? undefined : findDateTextError(dateText, today)}
        onChangeText={changeDate}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <TextButton label="Not lodged yet? Use today" onPress={() => changeDate(formatDate(today))} />
    </Card>
  );
}
