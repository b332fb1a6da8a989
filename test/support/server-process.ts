import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOCAL_SETTINGS } from '../../dev/local-settings';

export const REPOSITORY_ROOT = new URL('../..', import.meta.url);

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Runs the production entry point. `settings` needs DATABASE_URL, SMTP_URL and PORT. */
export async function startServerProcess(settings) {
  const url = `http://localhost:${settings.PORT}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...LOCAL_SETTINGS, PUBLIC_URL: url, HOST: '127.0.0.1', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (String(chunk).includes('Server listening')) resolve();
    });
    exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  return {
    url,
    getOutput: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
