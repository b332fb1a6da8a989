import { spawn } from 'node:child_process';

// Expo's dev server calls Promise.withResolvers on each reload, and Node 20 lacks it.
const POLYFILL_OPTION = '--require core-js/es/promise/with-resolvers';

/** Runs the workspace's Expo dev server in this terminal, and exits when it does. */
export function runExpo(
  workspace: string,
  port: number,
  environment: Record<string, string> = {},
): void {
  const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} ${POLYFILL_OPTION}`;
  spawn(`npm run -s start --workspace ${workspace} -- --port ${port}`, {
    shell: true,
    stdio: 'inherit',
    // The lockfile pins the versions, and Expo's check of them fails without the internet.
    env: { ...process.env, ...environment, NODE_OPTIONS, EXPO_NO_DEPENDENCY_VALIDATION: '1' },
  }).on('exit', (exitCode) => process.exit(exitCode ?? 0));
}
