import { expect, test } from 'vitest';
import { describeBasis, describeEstimate, describeLikelyRange } from './describe-forecast';

test.each([
  ['2027-03-10', 'Around early March 2027'],
  ['2027-03-11', 'Around mid-March 2027'],
  ['2027-03-20', 'Around mid-March 2027'],
  ['2027-03-21', 'Around late March 2027'],
])('describes a P50 of %s as "%s"', (p50, expected) => {
  expect(describeEstimate({ p50 })).toBe(expected);
});

test.each([
  ['2027-02-08', '2027-06-14', 'Likely February to June 2027'],
  ['2027-02-01', '2027-02-28', 'Likely in February 2027'],
  ['2027-02-08', '2028-02-14', 'Likely February 2027 to February 2028'],
])('describes the range %s to %s as "%s"', (p10, p90, expected) => {
  expect(describeLikelyRange({ p10, p90 })).toBe(expected);
});

test('names the counts behind an estimate', () => {
  expect(describeBasis({ grantCount: 1412, waitingCount: 1 })).toBe(
    'The likely range at the recent pace, from 1,412 grants and 1 case still waiting in all streams.',
  );
});
