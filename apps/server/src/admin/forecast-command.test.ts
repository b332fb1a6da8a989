import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from '@visa-timeline/core/dates/calendar-date';
import { noop, range } from 'es-toolkit';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createForecastCommand } from './forecast-command';

const AS_OF = '2026-06-01';
const HEADER = 'reference,stream,visa_lodged,visa_granted,created,updated,nomination_lodged';
const NO_ESTIMATE = { p10: null, p50: null, p90: null };

const directory = mkdtempSync(join(tmpdir(), 'forecast-'));
afterAll(() => rmSync(directory, { recursive: true }));
afterEach(() => vi.restoreAllMocks());

// One lodgement a day, granted after 95 to 105 days. The latest grants are after AS_OF.
const completeRows = range(300).map((ageDays) => {
  const lodgedAt = addDays(AS_OF, -ageDays);
  const grantedAt = addDays(lodgedAt, 95 + (ageDays % 11));
  return [`R${ageDays}`, 'DE', lodgedAt, grantedAt, lodgedAt, grantedAt];
});
const knownRows = completeRows.map(([reference, stream, ...dates]) => [
  reference,
  stream,
  ...dates.map((date) => (date <= AS_OF ? date : '')),
]);

async function runForecast(rows, asOf = AS_OF) {
  const path = join(directory, 'sheet.csv');
  writeFileSync(path, [HEADER, ...rows].join('\n'));
  const output = { lines: [], warnings: [] };
  vi.spyOn(console, 'log').mockImplementation((line) => output.lines.push(JSON.parse(line)));
  vi.spyOn(console, 'error').mockImplementation((line) => output.warnings.push(line));
  await createForecastCommand()
    .exitOverride()
    .configureOutput({ writeErr: noop })
    .parseAsync([path, '--as-of', asOf], { from: 'user' });
  return output;
}

test('prints one line for each open case', async () => {
  const { lines } = await runForecast(knownRows);
  const openRows = knownRows.filter(([, , , grantedAt]) => grantedAt === '');
  expect(lines.map(({ reference }) => reference)).toEqual(openRows.map(([reference]) => reference));
});

test('prints the quantiles as ISO dates', async () => {
  const { lines } = await runForecast(knownRows);
  expect(lines[0]).toEqual({
    reference: 'R0',
    p10: expect.stringMatching(/^2026-0[89]-\d\d$/),
    p50: expect.stringMatching(/^2026-09-\d\d$/),
    p90: expect.stringMatching(/^2026-(09|10)-\d\d$/),
  });
});

test('dates after --as-of change no line', async () => {
  const expected = await runForecast(knownRows);
  expect(await runForecast(completeRows)).toEqual({
    lines: expected.lines,
    warnings: [`Ignored the dates after 2026-06-01 in ${expected.lines.length} rows.`],
  });
});

test('rows that were created after --as-of are not fitted', async () => {
  const laterRows = range(200).map(() => ['late', 'DE', '2025-06-01', '2026-05-20', '2026-06-02']);
  const expected = await runForecast(knownRows);
  expect((await runForecast([...knownRows, ...laterRows])).lines).toEqual(expected.lines);
});

test('a case without a visa lodgement has nulls', async () => {
  const { lines } = await runForecast([...knownRows, ['N', 'DE', '', '', '', '', '2026-05-01']]);
  expect(lines.at(-1)).toEqual({ reference: 'N', ...NO_ESTIMATE });
});

test('a sheet with too few grants gives nulls and says why', async () => {
  expect(await runForecast(knownRows.slice(0, 1))).toEqual({
    lines: [{ reference: 'R0', ...NO_ESTIMATE }],
    warnings: ['The sheet has too few recent grants for a forecast.'],
  });
});

test.each([
  ['a refused row', 'soon', /^Refused rows:\s+Row 2: /],
  ['a case that starts after --as-of', '2026-06-02', /^Row 2: The case starts after 2026-06-01/],
])('reports %s on stderr', async (_description, lodgedAt, expectedPattern) => {
  const { warnings } = await runForecast([['X', 'DE', lodgedAt], ...knownRows]);
  expect(warnings.join('\n')).toMatch(expectedPattern);
});

test('rejects an --as-of that is not in the calendar', async () => {
  await expect(runForecast(knownRows, '2026-02-30')).rejects.toThrow('YYYY-MM-DD');
});

test('names a column that it does not read', async () => {
  const { warnings } = await runForecast(['stream,lodged,Golden e-mail', 'DE,1/2/25,1/2/26']);
  expect(warnings).toContain('Ignored columns: "Golden e-mail"');
});
