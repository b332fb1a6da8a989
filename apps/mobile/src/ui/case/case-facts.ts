import { OPTIONAL_ANSWERS } from '@visa-timeline/core/case/enums';
import {
  OPTIONAL_ANSWER_LABELS,
  STAGE_LABELS,
  STREAM_LABELS,
  VISIBILITY_LABELS,
} from '@visa-timeline/core/case/labels';
import type { MilestoneDraft } from '@visa-timeline/core/case/match-milestones';
import type { CaseDetails, OptionalAnswers } from '@visa-timeline/core/case/types';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { getOccupationTitle } from '@visa-timeline/core/occupations/occupations';
import type { Fact } from '../fact-list';

function toFacts(label: string, value: string | null | undefined): Fact[] {
  return value ? [{ label, value }] : [];
}

export function listAnswerFacts(answers: Partial<OptionalAnswers>): Fact[] {
  return OPTIONAL_ANSWERS.filter((name) => typeof answers[name] === 'boolean').map((name) => ({
    label: OPTIONAL_ANSWER_LABELS[name],
    value: answers[name] ? 'Yes' : 'No',
  }));
}

/** Lists the fields of `details` that are set, then `milestones`. */
export function listCaseFacts(
  details: Partial<CaseDetails>,
  milestones: readonly MilestoneDraft[],
): Fact[] {
  return [
    ...toFacts('Stream', details.stream && STREAM_LABELS[details.stream]),
    ...toFacts('Occupation', getOccupationTitle(details.occupationCode ?? null)),
    ...toFacts('State', details.state),
    ...toFacts('Visibility', details.visibility && VISIBILITY_LABELS[details.visibility]),
    ...toFacts('Nickname', details.nickname),
    ...listAnswerFacts(details),
    ...milestones.flatMap(({ stage, date, dueDate, note }) => [
      { label: STAGE_LABELS[stage], value: formatDate(date) },
      ...toFacts('Reply date', dueDate && formatDate(dueDate)),
      ...toFacts('Note', note),
    ]),
  ];
}
