import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates/calendar-date';
import { isOutcomeStage, STAGES } from './enums';
import { findTimelineError } from './milestone-rules';
import { deriveProgress } from './timeline';

const TODAY = '2027-01-08';

/** Dates the steps one day apart. Stages joined by "+" share a date. */
function buildSequence(steps) {
  return steps
    .split(' ')
    .flatMap((step, index) =>
      step.split('+').map((stage) => ({ stage, date: addDays('2025-03-01', index) })),
    );
}

test.each([
  ['nomination_lodged+visa_lodged health_checks visa_granted+nomination_approved', 'visa_granted'],
  ['nomination_lodged visa_lodged health_checks nomination_approved', 'nomination_approved'],
  [
    'visa_lodged further_info_requested health_checks further_info_provided',
    'further_info_provided',
  ],
  [
    'visa_lodged further_info_requested further_info_provided further_info_requested',
    'further_info_requested',
  ],
  ['health_checks nomination_lodged skills_assessment visa_lodged', 'visa_lodged'],
  ['nomination_lodged withdrawn', 'withdrawn'],
])('%s is valid and ends at %s', (steps, expectedStage) => {
  const milestones = buildSequence(steps);
  expect(findTimelineError(milestones, TODAY)).toBeNull();
  expect(deriveProgress(milestones).currentStage).toBe(expectedStage);
});

test.each([
  ['nomination_approved nomination_lodged', 'milestone_order'],
  ['visa_lodged nomination_lodged', 'milestone_order'],
  ['further_info_requested nomination_lodged', 'milestone_order'],
  ['biometrics visa_lodged', 'milestone_order'],
  ['visa_lodged visa_granted nomination_approved', 'milestone_order'],
  ['visa_lodged further_info_provided further_info_requested', 'milestone_order'],
  [
    'further_info_requested further_info_provided further_info_provided further_info_requested',
    'milestone_order',
  ],
  ['visa_lodged visa_granted refused', 'duplicate_outcome'],
  ['nomination_lodged visa_granted', 'missing_lodgement'],
  ['health_checks health_checks', 'duplicate_stage'],
  [Array(6).fill('further_info_requested').join(' '), 'duplicate_stage'],
])('%s is rejected as %s', (steps, expectedCode) => {
  expect(findTimelineError(buildSequence(steps), TODAY).code).toBe(expectedCode);
});

test.each([
  ['2025-02-30', 'invalid_date'],
  ['1999-12-31', 'invalid_date'],
  ['2027-01-09', 'future_date'],
])('the date %s is rejected as %s', (date, expectedCode) => {
  expect(findTimelineError([{ stage: 'visa_lodged', date }], TODAY).code).toBe(expectedCode);
});

const milestonesArbitrary = fc.array(
  fc.record({
    stage: fc.constantFrom(...STAGES),
    date: fc.nat(5).map((day) => addDays('2025-03-01', day)),
  }),
  { maxLength: 6 },
);

test('the result does not depend on the order of the input', () => {
  fc.assert(
    fc.property(milestonesArbitrary, (milestones) => {
      expect(findTimelineError([...milestones].reverse(), TODAY)).toEqual(
        findTimelineError(milestones, TODAY),
      );
    }),
    { seed: 186, numRuns: 500 },
  );
});

test('a valid timeline is closed exactly when its current stage is an outcome', () => {
  fc.assert(
    fc.property(milestonesArbitrary, (milestones) => {
      fc.pre(findTimelineError(milestones, TODAY) === null);
      const { closedAt, currentStage } = deriveProgress(milestones);
      expect(closedAt !== null).toBe(isOutcomeStage(currentStage));
    }),
    { seed: 186, numRuns: 500 },
  );
});
