import type { Stage } from '@visa-timeline/core/case/enums';
import type { Random } from './random';

const LANDFORM_WORDS = 'bay creek dune gully harbour inlet outback reef ridge river'.split(' ');
const PLANT_WORDS = 'banksia boronia grevillea jarrah mallee saltbush waratah wattle'.split(' ');
const BIRD_WORDS = 'brolga currawong kestrel lorikeet magpie pelican rosella wren'.split(' ');
const SPECIES_WORDS = [...PLANT_WORDS, ...BIRD_WORDS];

const NOTE_PROBABILITY = 0.15;
const NOTES_BY_STAGE: Partial<Record<Stage, readonly string[]>> = {
  nomination_lodged: ["Lodged by my employer's agent.", 'HR confirmed the date by e-mail.'],
  nomination_approved: ['Heard from my employer the next day.'],
  visa_lodged: ['Partner included.', 'Single applicant.', 'Police checks attached at lodgement.'],
  health_checks: ['Results showed as cleared after three days.', 'Booked two weeks ahead.'],
  further_info_requested: ['Asked for a new police check.', 'Asked for recent payslips.'],
  further_info_provided: ['Uploaded everything in one go.'],
  visa_granted: ['The e-mail came mid-morning.', 'Status went from Received to Finalised.'],
  withdrawn: ['Changed employer.'],
};

export function drawNickname(random: Random): string {
  return `${random.drawItem(LANDFORM_WORDS)}_${random.drawItem(SPECIES_WORDS)}`;
}

export function drawNote(random: Random, stage: Stage): string | null {
  const notes = NOTES_BY_STAGE[stage];
  return notes && random.drawBoolean(NOTE_PROBABILITY) ? random.drawItem(notes) : null;
}
