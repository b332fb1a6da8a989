import { expect, test } from 'vitest';
import { findFreePort, startServerProcess } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';

async function startWithoutDatabase(settings) {
  return startServerProcess({
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/tracker`,
    SMTP_URL: 'smtp://127.0.0.1',
    PORT: 0,
    WEB_DIRECTORY: createTemporaryDirectory({ 'index.html': '' }),
    ...settings,
  });
}

test('an invalid setting stops the server with its name', async () => {
  await expect(startWithoutDatabase({ SECRET: '' })).rejects.toThrow(
    'code 1:\nInvalid settings:\n  SECRET is required\n',
  );
});

test('a missing web build stops the server with the command that creates it', async () => {
  await expect(startWithoutDatabase({ WEB_DIRECTORY: createTemporaryDirectory() })).rejects.toThrow(
    /code 1:\nThere is no web build in .+ Run "npm run build"/,
  );
});

test('an unreachable database stops the server with the cause', async () => {
  await expect(startWithoutDatabase()).rejects.toThrow(
    'code 1:\nDatabase migration failed: connect ECONNREFUSED 127.0.0.1',
  );
});
