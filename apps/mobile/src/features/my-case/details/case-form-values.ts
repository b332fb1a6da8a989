import type { CaseChange } from '@visa-timeline/core/api/edits';
import { DETAIL_FIELDS, type Stream, type Visibility } from '@visa-timeline/core/case/enums';
import { matchMilestones, type MilestoneDraft } from '@visa-timeline/core/case/match-milestones';
import { findMilestone } from '@visa-timeline/core/case/timeline';
import type { CaseDetails, EditableCase } from '@visa-timeline/core/case/types';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { pick } from 'es-toolkit/object/pick';
import { randomUUID } from 'expo-crypto';
import { parseDateText } from '../../../ui/date-field';

export const LODGEMENT_STAGES = ['nomination_lodged', 'visa_lodged'] as const;
type LodgementStage = (typeof LODGEMENT_STAGES)[number];

/** The lodgement stages hold the text of their date fields. */
export interface CaseFormValues
  extends Omit<CaseDetails, 'stream' | 'visibility'>, Record<LodgementStage, string> {
  stream: Stream | null;
  visibility: Visibility | null;
  /** Milestones of other stages, from a paste or a refused edit. */
  addedMilestones: MilestoneDraft[];
}

const EMPTY_DETAILS = {
  stream: null,
  occupationCode: null,
  state: null,
  visibility: null,
  nickname: '',
  onshore: null,
  regional: null,
  accredited: null,
  prioritySector: null,
};

/** Returns `values` with `details` and `milestones` entered over them. */
export function fillCaseForm(
  values: CaseFormValues,
  details: Partial<CaseDetails>,
  milestones: readonly MilestoneDraft[],
): CaseFormValues {
  const filled = {
    ...values,
    ...pick(details, DETAIL_FIELDS),
    nickname: details.nickname ?? values.nickname,
  };
  for (const stage of LODGEMENT_STAGES) {
    const lodgement = findMilestone(milestones, stage);
    if (lodgement) filled[stage] = formatDate(lodgement.date);
  }
  const addedMilestones = milestones.filter(
    ({ stage }) => !LODGEMENT_STAGES.some((other) => other === stage),
  );
  return { ...filled, addedMilestones };
}

export function toCaseFormValues(myCase: EditableCase | null): CaseFormValues {
  const emptyValues = {
    ...EMPTY_DETAILS,
    nomination_lodged: '',
    visa_lodged: '',
    addedMilestones: [],
  };
  return myCase
    ? { ...fillCaseForm(emptyValues, myCase, myCase.milestones), addedMilestones: [] }
    : emptyValues;
}

/** Includes only what differs from `initialValues`, so that another device's changes survive. */
export function toCaseChange(
  values: CaseFormValues,
  initialValues: CaseFormValues,
  myCase: EditableCase | null,
): CaseChange {
  const milestones = myCase?.milestones ?? [];
  const changedKeys = DETAIL_FIELDS.filter((key) => !myCase || values[key] !== initialValues[key]);
  const drafts = [...values.addedMilestones];
  const remove: string[] = [];
  for (const stage of LODGEMENT_STAGES) {
    if (myCase && values[stage] === initialValues[stage]) continue;
    const date = parseDateText(values[stage]);
    const stored = findMilestone(milestones, stage);
    if (date) drafts.push({ stage, date });
    else if (stored) remove.push(stored.id);
  }
  return {
    ...(!myCase && { create: true }),
    // The form's rules have already rejected a null stream or visibility.
    details: pick(values, changedKeys) as Partial<CaseDetails>,
    put: matchMilestones(milestones, drafts, randomUUID),
    remove,
  };
}
