import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { DATE_ORDERS, type DateOrder } from '@visa-timeline/core/reading/read-date';
import { Command, Option } from 'commander';
import { formatSheetReport } from '../imports/format-report';

interface ImportOptions {
  dates?: DateOrder;
  dryRun?: boolean;
  json?: boolean;
}

async function runImport(path: string, options: ImportOptions): Promise<void> {
  const { readSheet } = await import('../imports/read-sheet');
  const today = toLatestLocalDate(new Date());
  const reading = await readSheet(path, { today, dateOrder: options.dates });
  // A reference can be a person's name, so it is never printed.
  const cases = reading.cases.map(({ reference, ...sheetCase }) => sheetCase);
  console.log(options.json ? JSON.stringify({ ...reading, cases }) : formatSheetReport(reading));
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('Read timelines from a spreadsheet.')
    .argument('<file>', 'a CSV, TSV or xlsx file')
    .addOption(new Option('--dates <order>', 'the order of numeric dates').choices(DATE_ORDERS))
    .requiredOption('--dry-run', 'read and report only; needs no database')
    .option('--json', 'print the report as one JSON object')
    .action(runImport);
}
