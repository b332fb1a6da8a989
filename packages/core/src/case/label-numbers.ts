const MIN_LABEL_NUMBER = 1000;
const MIN_DIGIT_COUNT = 4;
const RANGE_TO_CASE_RATIO = 3;

/**
 * Returns a random label number from a range at least three times `caseCount`, which keeps
 * collisions rare. The caller draws again if the number is taken.
 */
export function drawLabelNumber(caseCount: number, getRandomFraction: () => number): number {
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(caseCount * RANGE_TO_CASE_RATIO).length);
  return MIN_LABEL_NUMBER + Math.floor(getRandomFraction() * (10 ** digitCount - MIN_LABEL_NUMBER));
}
