import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../../support/server-process';

/** Builds the production web app, unless WEB_DIRECTORY names an existing build. */
export default function buildWebApp() {
  if (process.env.WEB_DIRECTORY) return undefined;
  const directory = mkdtempSync(join(tmpdir(), 'visa-timeline-web-'));
  process.env.WEB_DIRECTORY = directory;
  execSync('npm run -s build', { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
  return () => rmSync(directory, { recursive: true });
}
