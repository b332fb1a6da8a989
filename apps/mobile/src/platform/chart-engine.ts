/** Skia is linked into the native app, so there is nothing to load. */
export function loadChartEngine(): Promise<void> {
  return Promise.resolve();
}
