import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { LOCAL_SETTINGS } from '../../dev/local-settings';
import { createTestDatabase } from '../support/test-database';

async function runImport(options, settings = { DATABASE_URL: '' }) {
  const directory = await mkdtemp(join(tmpdir(), 'import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'sheet.csv');
  await writeFile(path, 'stream,lodged\nDE,6/2/25\nDE,soon');
  const commandArguments = ['run', '-s', 'admin', '--', 'import', path, ...options];
  return promisify(execFile)('npm', commandArguments, { env: { ...process.env, ...settings } });
}

test('a dry run prints one JSON object without a database', async () => {
  const { stdout } = await runImport(['--dry-run', '--json']);
  expect(JSON.parse(stdout)).toMatchObject({
    cases: [{ row: 2, stream: 'DE' }],
    refused: [{ row: 3 }],
  });
});

test('an import without a source fails and names the option', async () => {
  await expect(runImport([])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--source'),
  });
});

test('an import stores the valid rows and reports how many await verification', async () => {
  const { url, db } = await createTestDatabase();
  const { stdout } = await runImport(['--source', 'Group'], {
    ...LOCAL_SETTINGS,
    DATABASE_URL: url,
  });
  expect(stdout).toContain('Awaiting verification in this source: 1 case.');
  expect(await db.selectFrom('cases').select('visaLodgedAt').execute()).toEqual([
    { visaLodgedAt: '2025-02-06' },
  ]);
});
