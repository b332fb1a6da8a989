import type { ForecastCase } from './forecast-case';

export interface Grant extends Pick<ForecastCase, 'stream' | 'groupKeys'> {
  day: number;
  /** The days from visa lodgement. Always positive. */
  waitDays: number;
}

export function listGrants(cases: readonly ForecastCase[]): Grant[] {
  const grants: Grant[] = [];
  for (const { stream, groupKeys, lodgement, outcome } of cases) {
    if (outcome?.stage !== 'visa_granted' || outcome.day <= lodgement.day) continue;
    grants.push({ stream, groupKeys, day: outcome.day, waitDays: outcome.day - lodgement.day });
  }
  return grants;
}
