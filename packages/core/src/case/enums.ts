export const STREAMS = ['DE', 'TRT', 'LA'] as const;
export type Stream = (typeof STREAMS)[number];

export const STATES = ['NSW', 'VIC', 'QLD', 'WA', 'SA', 'TAS', 'ACT', 'NT'] as const;
export type State = (typeof STATES)[number];

/** Ordered from the narrowest audience to the widest. */
export const VISIBILITIES = ['private', 'anonymous', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const OPEN_STAGES = [
  'skills_assessment',
  'nomination_lodged',
  'nomination_approved',
  'visa_lodged',
  'health_checks',
  'biometrics',
  'further_info_requested',
  'further_info_provided',
] as const;
export type OpenStage = (typeof OPEN_STAGES)[number];

const OUTCOME_STAGES = ['visa_granted', 'refused', 'withdrawn'] as const;
export type OutcomeStage = (typeof OUTCOME_STAGES)[number];

/** The order breaks ties between milestones that share a date. */
export const STAGES = [...OPEN_STAGES, ...OUTCOME_STAGES] as const;
export type Stage = (typeof STAGES)[number];

export const OPTIONAL_ANSWERS = ['onshore', 'regional', 'accredited', 'prioritySector'] as const;
export type OptionalAnswer = (typeof OPTIONAL_ANSWERS)[number];

/** The keys of `CaseDetails`. */
export const DETAIL_FIELDS = [
  'stream',
  'occupationCode',
  'state',
  'visibility',
  'nickname',
  ...OPTIONAL_ANSWERS,
] as const;

export type CaseSource = 'user' | 'imported';

export function isOutcomeStage(stage: Stage | null): stage is OutcomeStage {
  return OUTCOME_STAGES.some((outcome) => outcome === stage);
}
