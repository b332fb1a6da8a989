import { type CalendarDate, isCalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { DATE_ORDERS, type DateOrder } from '@visa-timeline/core/reading/read-date';
import { Command, InvalidArgumentError, Option } from 'commander';
import { formatOmissions } from '../imports/format-report';

// The reader refuses a row with a date after `today`. Here only the date is ignored, not the row.
const MAX_DATE = '9999-12-31';

interface ForecastOptions {
  asOf: CalendarDate;
  dates?: DateOrder;
}

function parseDateArgument(text: string): CalendarDate {
  if (!isCalendarDate(text)) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return text;
}

async function runForecast(path: string, { asOf, dates }: ForecastOptions): Promise<void> {
  const { readSheet } = await import('../imports/read-sheet');
  const { forecastSheet } = await import('./forecast-sheet');
  const reading = await readSheet(path, { today: MAX_DATE, dateOrder: dates });
  const { lines, warnings } = forecastSheet(reading.cases, asOf);
  for (const warning of [...formatOmissions(reading), ...warnings]) console.error(warning);
  for (const line of lines) console.log(JSON.stringify(line));
}

export function createForecastCommand(): Command {
  return new Command('forecast')
    .description('Print a JSON line with the P10, P50 and P90 grant dates of each open case.')
    .argument('<file>', 'a CSV, TSV or xlsx file, as for import; needs no database')
    .requiredOption('--as-of <date>', 'YYYY-MM-DD; later dates are ignored', parseDateArgument)
    .addOption(new Option('--dates <order>', 'the order of numeric dates').choices(DATE_ORDERS))
    .action(runForecast);
}
