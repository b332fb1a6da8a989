import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchRows } from './match-rows';
import { computeRowKeys } from './row-keys';

const GRANTED = { visa_lodged: '2025-03-01', visa_granted: '2026-01-01' };
const CHECKED = { visa_lodged: '2025-03-01', health_checks: '2025-04-01' };

function buildRow({ dates = { visa_lodged: '2025-03-01' }, ...fields } = {}) {
  const milestones = Object.entries(dates).map(([stage, date]) => ({ stage, date }));
  const details = { reference: null, stream: 'DE', occupationCode: '351311', state: 'WA' };
  return computeRowKeys({ ...details, milestones, ...fields }, 'secret');
}

function buildStored(caseId, fields) {
  return { ...buildRow(fields), caseId };
}

/** Returns the paired case id, or else the kind of match, of each row of `sheet`. */
function listOutcomes(sheet, stored, removedElsewhere = []) {
  const { matches } = matchRows(sheet.map(buildRow), stored, removedElsewhere);
  return matches.map(({ match }) => match.caseId ?? match.kind);
}

describe('matchRows', () => {
  it('pairs by reference, ignoring letter case, whatever else changed', () => {
    const stored = [buildStored('a', { reference: 'r1' })];
    expect(listOutcomes([{ reference: 'R1', stream: 'LA' }], stored)).toEqual(['a']);
  });

  it('keeps equal details apart when their references differ', () => {
    const stored = [buildStored('a', { reference: '1' })];
    expect(listOutcomes([{ reference: '2' }], stored)).toEqual(['new']);
  });

  it('pairs by details when the sheet gains references', () => {
    expect(listOutcomes([{ reference: '1', dates: GRANTED }], [buildStored('a')])).toEqual(['a']);
  });

  it('pairs a row that has gained its visa lodgement', () => {
    const dates = { nomination_lodged: '2025-02-01' };
    const sheet = [{ dates: { ...dates, visa_lodged: '2025-03-01' } }];
    expect(listOutcomes(sheet, [buildStored('a', { dates })])).toEqual(['a']);
  });

  it('pairs the identical row first when two people share their details', () => {
    const stored = [buildStored('a'), buildStored('b', { dates: CHECKED })];
    expect(listOutcomes([{ dates: GRANTED }, {}], stored)).toEqual(['b', 'a']);
  });

  it('reports two changed rows with the same details as ambiguous', () => {
    const stored = [buildStored('a'), buildStored('b')];
    expect(listOutcomes([{ dates: GRANTED }, { dates: CHECKED }], stored)).toEqual([
      'ambiguous_details',
      'ambiguous_details',
    ]);
  });

  it('takes neither of two different rows with one reference', () => {
    const sheet = [{ reference: '1' }, { reference: '1', dates: GRANTED }];
    expect(listOutcomes(sheet, [])).toEqual(['repeated_reference', 'repeated_reference']);
  });

  it.each([
    ['a new milestone', {}, { dates: GRANTED }],
    ['a corrected state', {}, { state: 'NT' }],
    ['a new reference', { reference: '1' }, { reference: '2', dates: GRANTED }],
  ])('withholds a removed row that has %s', (_, before, after) => {
    expect(listOutcomes([after], [buildStored(null, before)])).toEqual(['removed']);
  });

  it("withholds a removed row that has taken another row's reference", () => {
    const stored = [
      buildStored(null, { reference: '1' }),
      buildStored('b', { reference: '2', stream: 'LA' }),
    ];
    expect(listOutcomes([{ reference: '2' }], stored)).toEqual(['removed']);
  });

  it("adds a row that shares only its reference with another source's removed row", () => {
    const removed = [buildStored(null, { reference: '1' })];
    expect(listOutcomes([{ reference: '1', stream: 'LA' }], [], removed)).toEqual(['new']);
  });

  it('adds nothing when any sheet is imported again in reverse order', () => {
    const fields = fc.record({
      reference: fc.constantFrom(null, null, '1', '2', '3'),
      state: fc.constantFrom('WA', null),
      dates: fc.constantFrom(GRANTED, CHECKED, { nomination_lodged: '2025-02-01' }),
    });
    const rows = fc.array(fields, { maxLength: 6 });
    fc.assert(
      fc.property(rows, rows, rows, (sheet, live, removed) => {
        const stored = [
          ...live.map((row) => buildStored('id', row)),
          ...removed.map((row) => buildStored(null, row)),
        ];
        for (const { incoming, match } of matchRows(sheet.map(buildRow), stored, []).matches) {
          if (match.kind === 'new') stored.push({ ...incoming, caseId: 'id' });
          if (match.kind === 'paired') Object.assign(match.stored, incoming);
        }
        expect(listOutcomes(sheet.toReversed(), stored)).not.toContain('new');
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
