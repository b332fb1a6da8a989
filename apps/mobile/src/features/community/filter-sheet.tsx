import { CASE_SORTS } from '@visa-timeline/core/api/case-list';
import { STATES, STREAMS } from '@visa-timeline/core/case/enums';
import { SHORT_STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { getYear } from '@visa-timeline/core/dates/calendar-date';
import { type ReactNode, useState } from 'react';
import type { CommunityFilter } from '../../state/community-filter';
import { useToday } from '../../state/today';
import { Button } from '../../ui/button';
import { OccupationField } from '../../ui/case/occupation-field';
import { buildOptions, ChipsField, type Option } from '../../ui/choice-fields';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { SORT_LABELS } from './describe-filter';

const YEAR_OPTION_COUNT = 8;

interface FilterSheetProps {
  filter: CommunityFilter;
  canMatchMine: boolean;
  onApply: (filter: CommunityFilter) => void;
  onClose: () => void;
}

function prependAnyOption<T>(options: Option<T>[]): Option<T | undefined>[] {
  return [{ value: undefined, label: 'Any' }, ...options];
}

export function FilterSheet({
  filter,
  canMatchMine,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const [draft, setDraft] = useState(filter);
  const currentYear = getYear(useToday());
  const yearOptions = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => ({
    value: currentYear - index,
    label: String(currentYear - index),
  }));

  function updateDraft(fields: CommunityFilter): void {
    setDraft({ ...draft, isSimilarToMine: false, ...fields });
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row wrap>
          <Button variant="plain" label="Clear all" onPress={() => setDraft({})} />
          <Button label="Show timelines" onPress={() => onApply(draft)} style={{ flexGrow: 1 }} />
        </Row>
      }
    >
      {canMatchMine && (
        <SwitchRow
          label="Similar to mine"
          description="Your stream and occupation, lodged within 90 days of you"
          value={draft.isSimilarToMine ?? false}
          onChange={(isSimilarToMine) => setDraft({ isSimilarToMine })}
        />
      )}
      <ChipsField
        label="Stream"
        options={prependAnyOption(buildOptions(STREAMS, SHORT_STREAM_LABELS))}
        value={draft.stream}
        onChange={(stream) => updateDraft({ stream })}
      />
      <OccupationField
        anyLabel="Any occupation"
        value={draft.occupation ?? null}
        onChange={(code) => updateDraft({ occupation: code ?? undefined })}
      />
      <ChipsField
        label="State or territory"
        options={prependAnyOption(buildOptions(STATES))}
        value={draft.state}
        onChange={(state) => updateDraft({ state })}
      />
      <ChipsField
        label="Year of visa lodgement"
        options={prependAnyOption(yearOptions)}
        value={draft.year}
        onChange={(year) => updateDraft({ year })}
      />
      <ChipsField
        label="Order"
        options={buildOptions(CASE_SORTS, SORT_LABELS)}
        value={draft.sort ?? 'updated'}
        onChange={(sort) => updateDraft({ sort })}
      />
    </Sheet>
  );
}
