import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import type { ForecastJobName, ForecastJobResult } from './forecast-job-main';

const JOB_TIMEOUT_MS = 5 * 60_000;
// By default V8 lets the heap grow to several times its live size before it collects garbage.
const HEAP_FLAGS = ['--max-semi-space-size=4', '--heap-growing-percent=20'];

interface JobOptions {
  databaseUrl: string;
  today: CalendarDate;
  /** Ends the process. */
  signal: AbortSignal;
}

/** Runs a job in its own process, which blocks no request and frees its memory when it ends. */
export function runForecastJob<Name extends ForecastJobName>(
  name: Name,
  { databaseUrl, today, signal }: JobOptions,
): Promise<ForecastJobResult<Name>> {
  return new Promise((resolve, reject) => {
    const loaderUrl = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
    const child = fork(new URL('forecast-job-main.ts', import.meta.url), [name, today], {
      execArgv: [...HEAP_FLAGS, '--import', loaderUrl.href],
      env: { ...process.env, DATABASE_URL: databaseUrl },
      timeout: JOB_TIMEOUT_MS,
      signal,
    });
    child.on('message', (message: { result?: ForecastJobResult<Name> }) => {
      // Under `node --watch`, a child process also reports the files that it imports.
      if (message.result !== undefined) resolve(message.result);
    });
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`Forecast job ${name} exited with code ${code}`)));
  });
}
