import { STAGES, VISIBILITIES } from '@visa-timeline/core/case/enums';
import { findTimelineError } from '@visa-timeline/core/case/milestone-rules';
import { findNicknameError } from '@visa-timeline/core/case/nickname-rules';
import { countDaysWaited, deriveProgress, isCaseActive } from '@visa-timeline/core/case/timeline';
import { addDays, toLatestLocalDate, toUtcDate } from '@visa-timeline/core/dates/calendar-date';
import { isOccupationCode } from '@visa-timeline/core/occupations/occupations';
import { median } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { simulateCommunity } from './simulate-community';

const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

const optionsArbitrary = fc.record({
  caseCount: fc.integer({ min: 0, max: 150 }),
  today: fc.nat(3000).map((dayCount) => addDays('2024-01-01', dayCount)),
  seed: fc.integer(),
});

function assertCommunityProperty(checkCommunity) {
  const property = fc.property(optionsArbitrary, (options) => {
    checkCommunity(simulateCommunity(options), options);
  });
  fc.assert(property, { seed: 186, numRuns: 20 });
}

function assertRecordProperty(checkRecord) {
  assertCommunityProperty((records, { today }) => {
    for (const record of records) checkRecord(record, today);
  });
}

describe('simulateCommunity', () => {
  it('returns caseCount records', () => {
    assertCommunityProperty((records, { caseCount }) => expect(records).toHaveLength(caseCount));
  });

  it('is deterministic', () => {
    assertCommunityProperty((records, options) => {
      expect(simulateCommunity(options)).toEqual(records);
    });
  });

  it('gives every case, owner and milestone a distinct UUID', () => {
    assertCommunityProperty((records) => {
      const ids = records.flatMap(({ id, ownerId, milestones }) => [
        id,
        ownerId,
        ...milestones.map((milestone) => milestone.id),
      ]);
      expect(new Set(ids.filter((id) => UUID_PATTERN.test(id))).size).toBe(ids.length);
    });
  });

  it('builds timelines that were valid at every revision', () => {
    assertRecordProperty(({ milestones }) => {
      for (const { recordedAt } of milestones) {
        const recorded = milestones.filter((milestone) => milestone.recordedAt <= recordedAt);
        expect(findTimelineError(recorded, toLatestLocalDate(new Date(recordedAt)))).toBeNull();
      }
    });
  });

  it('orders the timestamps, with none after the start of today in UTC+14', () => {
    assertRecordProperty(({ createdAt, milestones, lastUpdatedAt }, today) => {
      const timestamps = [
        createdAt,
        ...milestones.map(({ recordedAt }) => recordedAt).sort(),
        lastUpdatedAt,
        new Date(`${today}T00:00:00+14:00`).toISOString(),
      ];
      expect(timestamps).toEqual([...timestamps].sort());
    });
  });

  it('dates grants on working days', () => {
    assertRecordProperty(({ milestones }) => {
      const { grantedAt } = deriveProgress(milestones);
      if (grantedAt) expect([1, 2, 3, 4, 5]).toContain(new Date(grantedAt).getUTCDay());
    });
  });

  it('uses bundled occupation codes', () => {
    assertRecordProperty((record) => expect(isOccupationCode(record.occupationCode)).toBe(true));
  });

  it('gives a valid nickname to public cases only', () => {
    assertRecordProperty(({ visibility, nickname }) => {
      expect(visibility === 'public' ? findNicknameError(nickname) : nickname).toBeNull();
    });
  });
});

describe('a community of 3,000 cases', () => {
  const today = '2027-01-08';
  const cases = simulateCommunity({ caseCount: 3000, today, seed: 1 }).map((record) => ({
    ...record,
    ...deriveProgress(record.milestones),
  }));

  it('has unique label numbers', () => {
    expect(new Set(cases.map(({ labelNumber }) => labelNumber)).size).toBe(3000);
  });

  it('has every visibility', () => {
    expect(new Set(cases.map(({ visibility }) => visibility))).toEqual(new Set(VISIBILITIES));
  });

  it('has a case at every stage', () => {
    expect(new Set(cases.map(({ currentStage }) => currentStage))).toEqual(new Set(STAGES));
  });

  it('has a median wait of 9 to 14 months among recent grants', () => {
    const recentGrants = cases.filter(({ grantedAt }) => grantedAt > addDays(today, -180));
    const medianWaitDays = median(recentGrants.map((grant) => countDaysWaited(grant, today)));
    expect(medianWaitDays).toBeGreaterThan(270);
    expect(medianWaitDays).toBeLessThan(425);
  });

  it.each([
    ['inactive timelines', (item) => !isCaseActive(item, today)],
    ['cases created after their grant', (item) => item.grantedAt < toUtcDate(item.createdAt)],
    ['cases without a visa lodgement', (item) => item.visaLodgedAt === null],
  ])('has a minority of %s', (_description, isMatch) => {
    const matchCount = cases.filter(isMatch).length;
    expect(matchCount).toBeGreaterThan(10);
    expect(matchCount).toBeLessThan(600);
  });
});
