import { expect, test } from 'vitest';
import { searchOccupations } from './search-occupations';

function searchCodes(query) {
  return searchOccupations(query).map(({ code }) => code);
}

test.each([
  ['sous chef', '351311'],
  ['nurse aged', '254412'],
  ['CHEF', '351311'],
  ['software eng', '261313'],
])('"%s" finds %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('a code prefix finds its unit group', () => {
  expect(searchCodes('2613')).toHaveLength(8);
});

test('an empty query lists all 1,130 occupations', () => {
  expect(searchCodes('')).toHaveLength(1130);
});

test('a current code comes before the retired code of the same title', () => {
  const codes = searchCodes('management consultant');
  expect([codes[0], codes.at(-1)]).toEqual(['224713', '224711']);
});
