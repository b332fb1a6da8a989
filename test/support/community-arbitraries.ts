import { CASE_SORTS } from '@visa-timeline/core/api/case-list';
import retiredCodes from '../../packages/core/src/occupations/retired-codes.json';
import fc from 'fast-check';
import { buildCase } from './case-builders';
import { getPastDate } from './queue-builders';

const [RETIRED_CODE, SUCCESSOR_CODE] = Object.entries(retiredCodes).find(([, code]) => code);

/** Draws uniformly. `fc.integer` favours its bounds, which would leave most filters unmatched. */
const drawInteger = (min, max) => fc.noBias(fc.integer({ min, max }));

const streamArbitrary = fc.constantFrom('DE', 'DE', 'DE', 'TRT');
const occupationArbitrary = fc.constantFrom('261313', RETIRED_CODE, SUCCESSOR_CODE);
/** Includes tomorrow, the edges of the windows, and dates more than 24 months old. */
const dateArbitrary = fc
  .oneof(
    { weight: 6, arbitrary: drawInteger(0, 40).map((step) => step * 5) },
    { weight: 2, arbitrary: fc.constantFrom(-1, 0, 6, 7, 13, 14, 29, 30, 89, 90, 91) },
    { weight: 1, arbitrary: drawInteger(0, 1200) },
  )
  .map(getPastDate);

const datesArbitrary = fc
  .tuple(
    fc.oneof(
      { weight: 8, arbitrary: fc.constant('visa_lodged') },
      fc.constantFrom('nomination_lodged', null),
    ),
    fc.constantFrom(null, 'health_checks', 'further_info_requested'),
    fc.constantFrom(
      null,
      null,
      'visa_granted',
      'visa_granted',
      'visa_granted',
      'refused',
      'withdrawn',
    ),
    fc.tuple(dateArbitrary, dateArbitrary, dateArbitrary),
  )
  .map(([first, second, outcome, dates]) => {
    const isUnlodgedGrant = outcome === 'visa_granted' && first !== 'visa_lodged';
    const stages = [first, second, isUnlodgedGrant ? null : outcome];
    const entries = dates.toSorted().map((date, index) => [stages[index], date]);
    return Object.fromEntries(entries.filter(([stage]) => stage));
  });

export const caseArbitrary = fc
  .record({
    id: fc.noBias(fc.uuid()),
    stream: streamArbitrary,
    occupationCode: occupationArbitrary,
    state: fc.constantFrom('NSW', 'VIC'),
    dates: datesArbitrary,
    lastUpdatedAt: dateArbitrary.map((date) => `${date}T23:30:00.000Z`),
    origin: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom({}, { visibility: 'public' }) },
      fc.constantFrom(
        { visibility: 'private' },
        { source: 'imported', verified: false },
        { source: 'imported', verified: true, occupationCode: null, state: null },
      ),
    ),
  })
  .map(({ origin, ...fields }) => buildCase({ ...fields, ...origin }));

export const communityArbitrary = fc.uniqueArray(caseArbitrary, {
  maxLength: 150,
  size: 'max',
  selector: ({ id }) => id,
});

const FILTER_FIELDS = {
  stream: streamArbitrary,
  occupation: occupationArbitrary,
  state: fc.constantFrom('NSW', 'VIC'),
  year: fc.constantFrom(2025, 2026),
  lodgedFrom: dateArbitrary,
  lodgedTo: dateArbitrary,
  grantedFrom: dateArbitrary,
  grantedTo: dateArbitrary,
  minWaitDays: fc.constantFrom(0, 50),
  maxWaitDays: fc.constantFrom(0, 100),
  stage: fc.constantFrom('visa_lodged', 'health_checks', 'visa_granted'),
  status: fc.constantFrom('open', 'closed'),
  activeOnly: fc.boolean(),
  inactiveOnly: fc.boolean(),
  poolOnly: fc.boolean(),
  similarTo: dateArbitrary,
};

/** A sort and up to three other fields. */
export const filterArbitrary = fc
  .tuple(
    fc.constantFrom(undefined, ...CASE_SORTS),
    fc.array(
      fc.oneof(
        ...Object.entries(FILTER_FIELDS).map(([name, value]) => fc.tuple(fc.constant(name), value)),
      ),
      { maxLength: 3 },
    ),
  )
  .map(([sort, entries]) => ({ sort, ...Object.fromEntries(entries) }));

export const overviewQueryArbitrary = fc.record({
  stream: fc.oneof(streamArbitrary, fc.constant('all')),
  occupation: fc.oneof(occupationArbitrary, fc.constant('all')),
  period: fc.constantFrom('all', 'recent'),
});

export const placeInLineQueryArbitrary = fc.record({
  stream: streamArbitrary,
  occupation: fc.option(occupationArbitrary, { nil: undefined }),
  visaLodgedAt: dateArbitrary,
  activeOnly: fc.boolean(),
});
