import type { OptionalAnswer, Stage, Stream, Visibility } from './enums';

export const NOT_STATED_LABEL = 'Not stated';

export const STREAM_LABELS: Record<Stream, string> = {
  DE: 'Direct Entry',
  TRT: 'Temporary Residence Transition',
  LA: 'Labour Agreement',
};

/** For chips and cards, where the full name of the TRT stream does not fit. */
export const SHORT_STREAM_LABELS: Record<Stream, string> = { ...STREAM_LABELS, TRT: 'TRT' };

export const STAGE_LABELS: Record<Stage, string> = {
  skills_assessment: 'Skills assessment',
  nomination_lodged: 'Nomination lodged',
  nomination_approved: 'Nomination approved',
  visa_lodged: 'Visa lodged',
  health_checks: 'Health checks',
  biometrics: 'Biometrics',
  further_info_requested: 'Further info requested',
  further_info_provided: 'Further info provided',
  visa_granted: 'Visa granted',
  refused: 'Refused',
  withdrawn: 'Withdrawn',
};

export const VISIBILITY_LABELS: Record<Visibility, string> = {
  private: 'Private',
  anonymous: 'Anonymous',
  public: 'Public',
};

export const OPTIONAL_ANSWER_LABELS: Record<OptionalAnswer, string> = {
  onshore: 'In Australia at lodgement',
  regional: 'Regional position',
  accredited: 'Accredited sponsor',
  prioritySector: 'Priority sector',
};

export function formatCaseLabel(labelNumber: number): string {
  return `Applicant #${labelNumber}`;
}
