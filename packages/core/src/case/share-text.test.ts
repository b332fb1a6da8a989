import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../dates/calendar-date';
import { listOccupations } from '../occupations/occupations';
import { readTimeline } from '../reading/read-timeline';
import { STAGES, STATES, STREAMS } from './enums';
import { findSequenceError } from './milestone-rules';
import { formatShareText } from './share-text';
import { sortMilestones } from './timeline';

const TODAY = '2027-01-08';
const LINK = 'https://example.org/timelines/3f2c1a04-12-05-2025';
const OCCUPATION_CODES = listOccupations().map(({ code }) => code);

function keepValidMilestones(candidates) {
  const milestones = [];
  for (const candidate of sortMilestones(candidates)) {
    if (!findSequenceError([...milestones, candidate])) milestones.push(candidate);
  }
  return milestones;
}

const milestoneArbitrary = fc.record({
  stage: fc.constantFrom(...STAGES),
  date: fc.oneof(fc.nat(3), fc.nat(9000)).map((dayCount) => addDays(TODAY, -dayCount)),
});
const caseArbitrary = fc.record({
  stream: fc.constantFrom(...STREAMS),
  occupationCode: fc.constantFrom(...OCCUPATION_CODES),
  state: fc.constantFrom(...STATES),
  milestones: fc.array(milestoneArbitrary, { maxLength: 20, size: 'max' }).map(keepValidMilestones),
});

describe('formatShareText', () => {
  it('lists the details and dates, without the nickname or notes', () => {
    const sharedCase = {
      stream: 'DE',
      occupationCode: '351311',
      state: 'SA',
      nickname: 'Wattle',
      milestones: [{ stage: 'visa_lodged', date: '2025-04-03', note: 'By my agent' }],
    };
    expect(formatShareText(sharedCase, LINK).split('\n')).toEqual([
      'My subclass 186 timeline',
      'Stream: Direct Entry',
      'Occupation: Chef (351311)',
      'State: SA',
      'Visa lodged: 3 Apr 2025',
      LINK,
    ]);
  });

  it('pastes back to the same case', () => {
    fc.assert(
      fc.property(caseArbitrary, fc.constantFrom(LINK, null), (sharedCase, link) => {
        const reading = readTimeline(formatShareText(sharedCase, link), TODAY);
        expect(reading).toEqual({ ...sharedCase, incomplete: [], unread: [] });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('pastes back every occupation', () => {
    for (const occupationCode of OCCUPATION_CODES) {
      const sharedCase = { stream: 'LA', occupationCode, state: 'NT', milestones: [] };
      const reading = readTimeline(formatShareText(sharedCase, null), TODAY);
      expect.soft(reading).toEqual({ ...sharedCase, incomplete: [], unread: [] });
    }
  });
});
