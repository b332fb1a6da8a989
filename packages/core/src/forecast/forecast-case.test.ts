import { describe, expect, test } from 'vitest';
import { toEpochDay } from '../dates/calendar-date';
import retiredCodes from '../occupations/retired-codes.json';
import { listGroupKeys, rewindCase, toForecastCase } from './forecast-case';

const source = {
  stream: 'DE',
  occupationCode: '261313',
  createdAt: '2026-02-01T03:00:00.000Z',
  lastUpdatedAt: '2026-12-20T03:00:00.000Z',
  isActivityKnown: true,
  milestones: [
    { stage: 'visa_lodged', date: '2026-01-05', recordedAt: '2026-02-01T03:00:00.000Z' },
    { stage: 'further_info_requested', date: '2026-10-02', recordedAt: '2026-10-01T23:00:00.000Z' },
    { stage: 'visa_granted', date: '2026-12-01', recordedAt: '2026-12-20T03:00:00.000Z' },
  ],
};

describe('toForecastCase', () => {
  test('returns null without a visa lodgement', () => {
    expect(toForecastCase({ ...source, milestones: [] })).toBeNull();
  });

  test('does not date a report from an Australian morning before its event', () => {
    expect(toForecastCase(source).requestEvents[0].recordedDay).toBe(toEpochDay('2026-10-02'));
  });
});

test('both codes of a renumbered occupation have the same groups', () => {
  const listKeys = (occupationCode) => listGroupKeys({ stream: 'DE', occupationCode });
  for (const [retiredCode, currentCode] of Object.entries(retiredCodes)) {
    expect(listKeys(retiredCode)).toEqual(listKeys(currentCode ?? retiredCode));
  }
});

describe('rewindCase', () => {
  const rewindTo = (date) => rewindCase(toForecastCase(source), toEpochDay(date));

  test('returns null before the case was entered', () => {
    expect(rewindTo('2026-01-31')).toBeNull();
  });

  test('omits a later request', () => {
    expect(rewindTo('2026-10-01').requestEvents).toEqual([]);
  });

  test('omits a grant that had happened but was not reported yet', () => {
    expect(rewindTo('2026-12-19').outcome).toBeNull();
  });

  test('omits a later update', () => {
    expect(rewindTo('2026-12-19').updatedDay).toBe(toEpochDay('2026-10-02'));
  });

  test('keeps a grant from the day it was reported', () => {
    expect(rewindTo('2026-12-20').outcome.day).toBe(toEpochDay('2026-12-01'));
  });
});
