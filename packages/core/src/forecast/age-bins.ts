// An age is a time waited, divided by the expected wait. Bins are evenly spaced in its logarithm.
export const BIN_COUNT = 200;
export const BIN_WIDTH = 0.04;

// Keeps the logarithm finite at age 0.
const AGE_OFFSET = 0.02;

/** Returns a fractional bin index, which may exceed `BIN_COUNT`. */
export function toBinPosition(age: number): number {
  return Math.log1p(age / AGE_OFFSET) / BIN_WIDTH;
}

export function fromBinPosition(position: number): number {
  return Math.expm1(position * BIN_WIDTH) * AGE_OFFSET;
}
