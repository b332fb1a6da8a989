import { range } from 'es-toolkit/math/range';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCase } from '../../../../test/support/case-builders';
import { addProgress, listNaively } from '../../../../test/support/case-list-oracle';
import {
  caseArbitrary,
  communityArbitrary,
  filterArbitrary,
} from '../../../../test/support/community-arbitraries';
import { TODAY } from '../../../../test/support/queue-builders';
import { addDays } from '../dates/calendar-date';
import { buildCaseIndex } from './case-index';
import { selectCasePage } from './select-case-page';

function listAllPages(index, query) {
  const { items, next } = selectCasePage(index, query, TODAY);
  return next ? [...items, ...listAllPages(index, { ...query, cursor: next })] : items;
}

function expectOracleList(index, items, filter) {
  const expectedIds = listNaively(items, filter, TODAY).map(({ id }) => id);
  expect(listAllPages(index, filter)).toEqual(expectedIds);
  expect(selectCasePage(index, filter, TODAY).total).toBe(expectedIds.length);
}

function buildLodgedCase(dayOffset, fields = {}) {
  return buildCase({ dates: { visa_lodged: addDays('2025-06-01', dayOffset) }, ...fields });
}

test('the pages of any filter hold the cases that a scan finds, in its order', () => {
  const filtersArbitrary = fc.array(filterArbitrary, { minLength: 20, maxLength: 20 });
  const property = fc.property(communityArbitrary, filtersArbitrary, (records, filters) => {
    const index = buildCaseIndex(records);
    const items = addProgress(records);
    for (const filter of filters) expectOracleList(index, items, filter);
  });
  fc.assert(property, { seed: 1, numRuns: 80 });
});

test('lists stay right after each insertion, replacement and deletion', () => {
  const writeArbitrary = fc.tuple(fc.nat(200), fc.option(caseArbitrary));
  const property = fc.property(
    communityArbitrary,
    fc.array(filterArbitrary, { minLength: 5, maxLength: 5 }),
    fc.array(writeArbitrary, { minLength: 5 }),
    (records, filters, writes) => {
      const index = buildCaseIndex(records);
      let items = addProgress(records);
      for (const [position, record] of writes) {
        const id = items[position]?.id ?? record?.id;
        const written = record ? addProgress([{ ...record, id }]) : [];
        index.applyChanges(written, record ? [] : [id]);
        items = [...items.filter((item) => item.id !== id), ...written];
        for (const filter of filters) expectOracleList(index, items, filter);
      }
    },
  );
  fc.assert(property, { seed: 2, numRuns: 40 });
});

test('lists stay right after a bulk write', () => {
  const items = addProgress(range(300).map((day) => buildLodgedCase(day)));
  const index = buildCaseIndex(items.slice(0, 10));
  expectOracleList(index, items.slice(0, 10), { stream: 'DE' });
  index.applyChanges(items.slice(10));
  expectOracleList(index, items, { stream: 'DE' });
});

test('a cursor continues the list after its own case is deleted', () => {
  const records = range(22).map((day) => buildLodgedCase(-day));
  const index = buildCaseIndex(records);
  const { items, next } = selectCasePage(index, { sort: 'lodged' }, TODAY);
  index.applyChanges([], [items.at(-1)]);
  expect(listAllPages(index, { sort: 'lodged', cursor: next })).toEqual(
    records.slice(20).map(({ id }) => id),
  );
});

test('a list of exactly one page has no next page', () => {
  const index = buildCaseIndex(range(20).map((day) => buildLodgedCase(day)));
  expect(selectCasePage(index, {}, TODAY).next).toBeNull();
});

test('"Similar to mine" lists the nearest lodgement first, and includes day 90', () => {
  const records = [0, -3, 40, -90, 91].map((day) => buildLodgedCase(day));
  expect(listAllPages(buildCaseIndex(records), { similarTo: '2025-06-01' })).toEqual(
    records.slice(0, 4).map(({ id }) => id),
  );
});

test.each([
  [9, { isWidened: true, total: 10 }],
  [10, { isWidened: false, total: 10 }],
])('"Similar to mine" with %i cases in the occupation gives %j', (caseCount, expectedPage) => {
  const index = buildCaseIndex([
    ...range(caseCount).map((day) => buildLodgedCase(day)),
    buildLodgedCase(0, { occupationCode: '351311' }),
  ]);
  const query = { similarTo: '2025-06-01', occupation: '261313' };
  expect(selectCasePage(index, query, TODAY)).toMatchObject(expectedPage);
});
