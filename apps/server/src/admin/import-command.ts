import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { DATE_ORDERS, type DateOrder } from '@visa-timeline/core/reading/read-date';
import { Command, Option } from 'commander';
import { formatImportReport, formatProgress, formatSheetReport } from '../imports/format-report';
import type { SheetCase } from '../imports/sheet-types';
import type { ImportResult } from '../imports/store-import';

interface ImportOptions {
  source?: string;
  dates?: DateOrder;
  dryRun?: boolean;
  json?: boolean;
}

function printProgress(writtenCount: number, totalCount: number): void {
  const overwritesLine = process.stderr.isTTY && writtenCount < totalCount;
  process.stderr.write(formatProgress(writtenCount, totalCount) + (overwritesLine ? '\r' : '\n'));
}

async function storeCases(cases: SheetCase[], sourceName: string): Promise<ImportResult> {
  const { readSettings } = await import('../settings');
  const { withDatabase } = await import('../db/connection');
  const { migrateDatabase } = await import('../db/migrate');
  const { storeImport } = await import('../imports/store-import');
  const { DATABASE_URL, SECRET } = readSettings(process.env, ['DATABASE_URL', 'SECRET']);
  return withDatabase(DATABASE_URL, async (db) => {
    await migrateDatabase(db);
    return storeImport(db, {
      sourceName,
      cases,
      secret: SECRET,
      now: new Date(),
      onProgress: printProgress,
    });
  });
}

async function runImport(path: string, options: ImportOptions): Promise<void> {
  const sourceName = options.dryRun ? null : options.source;
  if (sourceName === undefined) {
    throw new Error('Pass --source NAME to store the cases, or --dry-run to check the file.');
  }
  const { readSheet } = await import('../imports/read-sheet');
  const today = toLatestLocalDate(new Date());
  const reading = await readSheet(path, { today, dateOrder: options.dates });
  if (!options.json) console.log(formatSheetReport(reading));

  const stored = sourceName === null ? undefined : await storeCases(reading.cases, sourceName);
  if (options.json) {
    // A reference can be a person's name, so it is never printed.
    const cases = reading.cases.map(({ reference, ...sheetCase }) => sheetCase);
    console.log(JSON.stringify({ ...reading, cases, stored }));
  } else {
    console.log(stored ? formatImportReport(stored) : 'Dry run: nothing was stored.');
  }
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('Store the timelines of a spreadsheet as unverified imported cases.')
    .argument('<file>', 'a CSV, TSV or xlsx file')
    .option('--source <name>', 'the name of the sheet; use the same one for each of its versions')
    .addOption(new Option('--dates <order>', 'the order of numeric dates').choices(DATE_ORDERS))
    .option('--dry-run', 'read and report only; needs no database and no source')
    .option('--json', 'print the report as one JSON object')
    .action(runImport);
}
