import { STREAMS } from '@visa-timeline/core/case/enums';
import { addDays } from '@visa-timeline/core/dates/calendar-date';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { simulateCommunity } from '../../dev/sample-community/simulate-community';
import { collectCaseCounts } from '../support/case-counts';
import { BACKENDS } from './backends';

const TODAY = '2027-01-07';

function simulateWithImports() {
  return simulateCommunity({ caseCount: 250, today: TODAY, seed: 3 }).map((record, index) =>
    index % 10 === 0
      ? {
          ...record,
          source: 'imported',
          ownerId: null,
          visibility: 'anonymous',
          verified: index % 20 === 0,
        }
      : record,
  );
}

async function countListedCases(data, filter, cursor) {
  const { items, next } = await data.listCases({ ...filter, today: TODAY, cursor });
  return items.length + (next ? await countListedCases(data, filter, next) : 0);
}

const queryArbitrary = fc.record({
  stream: fc.constantFrom(...STREAMS),
  occupation: fc.constantFrom('261313', '351311', undefined),
  visaLodgedAt: fc.integer({ min: 0, max: 600 }).map((dayCount) => addDays(TODAY, -dayCount)),
  activeOnly: fc.boolean(),
  period: fc.constantFrom('all', 'recent'),
});

describe.each(BACKENDS)('counts $name', ({ startBackend }) => {
  test('every count equals the length of its list', async () => {
    const { data } = await (await startBackend(simulateWithImports())).connectDevice();
    const property = fc.asyncProperty(queryArbitrary, async ({ period, ...query }) => {
      const overview = await data.getOverview(
        { stream: query.stream, occupation: query.occupation ?? 'all' },
        { period, today: TODAY },
      );
      const counts = collectCaseCounts([
        overview,
        await data.getPlaceInLine({ ...query, today: TODAY }),
      ]);
      expect(counts.length).toBeGreaterThan(5);
      for (const { count, filter } of counts) {
        expect(await countListedCases(data, filter), JSON.stringify(filter)).toBe(count);
      }
    });
    await fc.assert(property, { seed: 186, numRuns: 12 });
  });
});
