import type { State, Stream, Visibility } from '@visa-timeline/core/case/enums';
import type { CaseDetails } from '@visa-timeline/core/case/types';
import { drawNickname } from './draw-text';
import type { Random, WeightedOptions } from './random';

const STREAM_WEIGHTS: WeightedOptions<Stream> = [
  ['TRT', 50],
  ['DE', 42],
  ['LA', 8],
];
const STATE_WEIGHTS: WeightedOptions<State> = [
  ['NSW', 35],
  ['VIC', 26],
  ['QLD', 15],
  ['WA', 15],
  ['SA', 4],
  ['ACT', 2],
  ['NT', 2],
  ['TAS', 1],
];
const VISIBILITY_WEIGHTS: WeightedOptions<Visibility> = [
  ['anonymous', 60],
  ['public', 30],
  ['private', 10],
];
const OCCUPATION_WEIGHTS: WeightedOptions<string> = [
  ['261313', 26], // Software Engineer
  ['351311', 22], // Chef
  ['321211', 12], // Motor Mechanic (General)
  ['221111', 11], // Accountant (General)
  ['261312', 9], // Developer Programmer
  ['254412', 8], // Registered Nurse (Aged Care)
  ['233211', 8], // Civil Engineer
  ['261111', 7], // ICT Business Analyst
  ['141111', 7], // Cafe or Restaurant Manager
  ['351411', 7], // Cook
  ['225113', 6], // Marketing Specialist
  ['254418', 5], // Registered Nurse (Medical)
  ['233512', 5], // Mechanical Engineer
  ['224713', 4], // Management Consultant
  ['322311', 4], // Metal Fabricator
  ['331212', 4], // Carpenter
  ['241111', 4], // Early Childhood Teacher
  ['323211', 3], // Fitter (General)
  ['133111', 3], // Construction Project Manager
  ['263111', 3], // Computer Network and Systems Engineer
  ['253111', 2], // General Practitioner
  ['341111', 2], // Electrician (General)
  ['252511', 1], // Physiotherapist
  ['232111', 1], // Architect
  ['234711', 1], // Veterinarian
  ['351112', 1], // Pastrycook
];
// ANZSCO sub-major groups 24 and 25: education and health professionals.
const PRIORITY_SECTOR_PATTERN = /^2[45]/;
const ANSWER_PROBABILITY = 0.75;

/** Draws the true details of a case, with every optional answer known. */
export function drawDetails(random: Random): CaseDetails {
  const occupationCode = random.drawWeighted(OCCUPATION_WEIGHTS);
  const visibility = random.drawWeighted(VISIBILITY_WEIGHTS);
  return {
    stream: random.drawWeighted(STREAM_WEIGHTS),
    occupationCode,
    state: random.drawWeighted(STATE_WEIGHTS),
    visibility,
    nickname: visibility === 'public' ? drawNickname(random) : null,
    onshore: random.drawBoolean(0.88),
    regional: random.drawBoolean(0.12),
    accredited: random.drawBoolean(0.2),
    prioritySector: PRIORITY_SECTOR_PATTERN.test(occupationCode),
  };
}

/** Returns `details` as the applicant entered them, with some optional answers not stated. */
export function drawStatedDetails(random: Random, details: CaseDetails): CaseDetails {
  const drawStatedAnswer = (answer: boolean | null): boolean | null =>
    random.drawBoolean(ANSWER_PROBABILITY) ? answer : null;
  return {
    ...details,
    onshore: drawStatedAnswer(details.onshore),
    regional: drawStatedAnswer(details.regional),
    accredited: drawStatedAnswer(details.accredited),
    prioritySector: drawStatedAnswer(details.prioritySector),
  };
}
