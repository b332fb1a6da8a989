import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOCAL_SETTINGS } from '../../dev/local-settings';
import { PRODUCTION_NODE_FLAGS } from '../../dev/production-node-flags';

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
  const PUBLIC_URL = `http://localhost:${settings.PORT}`;
  const child = spawn(process.execPath, [...PRODUCTION_NODE_FLAGS, 'apps/server/src/main.ts'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...LOCAL_SETTINGS, PUBLIC_URL, HOST: '127.0.0.1', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const match = /Server listening at http:\S+?:(\d+)/.exec(chunk);
      if (match) resolve(match[1]);
    });
    exit.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode}:\n${output}`)),
    );
  });

  return {
    url: `http://localhost:${port}`,
    /** Returns what the server and its child processes wrote to stdout and stderr. */
    getOutput: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
