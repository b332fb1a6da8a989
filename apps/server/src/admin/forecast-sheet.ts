import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { type ForecastCase, toForecastCase } from '@visa-timeline/core/forecast/forecast-case';
import { fitForecastModel } from '@visa-timeline/core/forecast/forecast-model';
import { predictCaseGrant } from '@visa-timeline/core/forecast/predict-grant';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { partition } from 'es-toolkit';
import { deriveActivity } from '../imports/imported-case';
import { formatRowLocation } from '../imports/sheet-errors';
import type { SheetCase } from '../imports/sheet-types';

export interface ForecastLine extends Record<'p10' | 'p50' | 'p90', CalendarDate | null> {
  reference: string | null;
}

export interface SheetForecast {
  /** One for each open case, in the sheet's order. */
  lines: ForecastLine[];
  warnings: string[];
}

function hasDateAfter({ milestones, created, updated }: SheetCase, asOf: CalendarDate): boolean {
  const dates = [created, updated, ...milestones.map(({ date }) => date)];
  return dates.some((date) => date !== null && date > asOf);
}

function truncateCase(sheetCase: SheetCase, asOf: CalendarDate): SheetCase {
  const { milestones, updated } = sheetCase;
  return {
    ...sheetCase,
    milestones: milestones.filter(({ date }) => date <= asOf),
    updated: updated !== null && updated <= asOf ? updated : null,
  };
}

function convertSheetCase(sheetCase: SheetCase): ForecastCase | null {
  const activity = deriveActivity(sheetCase);
  // A milestone then counts as known from its own date or the row's creation, whichever is later.
  const recordedAt = activity.createdAt;
  const milestones = sheetCase.milestones.map((milestone) => ({ recordedAt, ...milestone }));
  return toForecastCase({ ...sheetCase, ...activity, milestones });
}

/** Forecasts the cases that were open on `asOf`, from what the sheet held on that date. */
export function forecastSheet(sheetCases: readonly SheetCase[], asOf: CalendarDate): SheetForecast {
  const [startedCases, laterCases] = partition(
    sheetCases.map((sheetCase) => truncateCase(sheetCase, asOf)),
    ({ milestones }) => milestones.length > 0,
  );
  const knownCases = startedCases
    .filter(({ created }) => created === null || created <= asOf)
    .flatMap((sheetCase) => convertSheetCase(sheetCase) ?? []);
  const model = fitForecastModel(knownCases, asOf);
  const lines = startedCases
    .filter(({ milestones }) => deriveProgress(milestones).closedAt === null)
    .map((sheetCase) => {
      const forecastCase = convertSheetCase(sheetCase);
      const estimate = model && forecastCase && predictCaseGrant(model, forecastCase, asOf);
      const { p10 = null, p50 = null, p90 = null } = estimate ?? {};
      return { reference: sheetCase.reference, p10, p50, p90 };
    });

  const warnings = laterCases.map(
    (row) => `${formatRowLocation(row)}: The case starts after ${asOf}, so it has no forecast.`,
  );
  const truncatedCount = sheetCases.filter((sheetCase) => hasDateAfter(sheetCase, asOf)).length;
  if (truncatedCount > 0) {
    warnings.push(`Ignored the dates after ${asOf} in ${formatCount(truncatedCount, 'row')}.`);
  }
  if (!model) warnings.push('The sheet has too few recent grants for a forecast.');
  return { lines, warnings };
}
