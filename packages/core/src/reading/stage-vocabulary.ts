import type { Stage } from '../case/enums';
import { createWordSet, mapSynonyms } from './words';

/** In order of precedence: "visa nomination" is a nomination, and "medical s56" is a request. */
export const SUBJECTS = [
  'request',
  'skills',
  'health',
  'biometrics',
  'documents',
  'nomination',
  'application',
  'visa',
] as const;
export type Subject = (typeof SUBJECTS)[number];

/** In order of precedence: "reply submitted" is a reply, and "grant received" is a grant. */
export const ACTIONS = [
  'replied',
  'refused',
  'withdrawn',
  'granted',
  'approved',
  'lodged',
  'requested',
  'completed',
  'received',
  'sent',
] as const;
export type Action = (typeof ACTIONS)[number];

export const SUBJECT_BY_WORD = mapSynonyms<Subject>({
  request: 'rfi, rfis, rfe, further, additional, contact, contacted',
  skills: 'skill, skills, acs, vetassess, tra, anmac, ea, cpa',
  health: 'health, medical, medicals, med, meds, bupa',
  biometrics: 'biometrics, biometric, bio, bios, fingerprints',
  documents: 'documents, document, docs, info, information',
  nomination: 'nomination, nominations, nom, nomi, nominated',
  application: 'application, applications, app',
  visa: 'visa, pr, 186, ens',
});

export const ACTION_BY_WORD = mapSynonyms<Action>({
  replied: 'replied, reply, responded, response, answered, provided, uploaded',
  refused: 'refused, refusal, rejected, rejection, denied',
  withdrawn: 'withdrawn, withdrew, withdrawal, withdraw',
  granted: 'granted, grant',
  approved: 'approved, approval, approve',
  lodged: `lodged, lodge, lodgement, lodgment, submitted, submit, submission, applied, apply,
    filed, dol`,
  requested: 'requested, request, requests, asked, issued',
  completed: 'completed, complete, done, taken, passed, cleared, positive, +ve, attended',
  received: 'received, got',
  sent: 'sent',
});

export const STAGE_FILLER_WORDS = createWordSet(`date dates dated of on at in the my our your i we
  you was were is when did both also then together subclass sc employer check checks exam exams
  examination examinations test tests assessment co case officer letter direct finally yay`);

/** Numbering, which only the repeatable stages may have: "2nd s56", "RFI 2". */
export const ORDINAL_WORDS = createWordSet(
  '1 2 3 4 5 st nd rd th first second third fourth fifth another',
);

type StageByAction = Partial<Record<Action | 'none', Stage>>;

const CLOSING_STAGES: StageByAction = { refused: 'refused', withdrawn: 'withdrawn' };
const VISA_STAGES: StageByAction = {
  ...CLOSING_STAGES,
  lodged: 'visa_lodged',
  granted: 'visa_granted',
};

/** A missing pair is ambiguous ("approved", "s56 sent") or no milestone ("skills lodged"). */
export const STAGE_TABLE: Record<Subject | 'none', StageByAction> = {
  request: {
    none: 'further_info_requested',
    requested: 'further_info_requested',
    received: 'further_info_requested',
    replied: 'further_info_provided',
    lodged: 'further_info_provided',
    completed: 'further_info_provided',
  },
  skills: {
    none: 'skills_assessment',
    completed: 'skills_assessment',
    received: 'skills_assessment',
    approved: 'skills_assessment',
    granted: 'skills_assessment',
  },
  health: { none: 'health_checks', completed: 'health_checks', lodged: 'health_checks' },
  biometrics: { none: 'biometrics', completed: 'biometrics', replied: 'biometrics' },
  documents: { requested: 'further_info_requested', replied: 'further_info_provided' },
  nomination: {
    ...CLOSING_STAGES,
    none: 'nomination_lodged',
    lodged: 'nomination_lodged',
    approved: 'nomination_approved',
    granted: 'nomination_approved',
  },
  application: { ...VISA_STAGES, none: 'visa_lodged', approved: 'visa_granted' },
  visa: { ...VISA_STAGES, approved: 'visa_granted' },
  none: { ...VISA_STAGES, replied: 'further_info_provided' },
};
