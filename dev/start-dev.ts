import { networkInterfaces } from 'node:os';
import { startDevServer } from './dev-server';
import { runExpo } from './expo-process';
import { ensureDatabase, PostgresSetupError } from './local-postgres';
import { type ReceivedMessage, startMailInbox } from './mail-inbox';
import { MODERATOR_EMAIL } from './sample-accounts';

const DATABASE_NAME = 'visa_timeline_dev';
const BUNDLER_PORT = 8081;
const { PORT = '3000' } = process.env;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address ?? 'localhost'
  );
}

function printMessage({ to, code, link }: ReceivedMessage): void {
  console.log(`\nE-mail to ${to}\n  Code: ${code ?? 'none'}\n  Link: ${link ?? 'none'}\n`);
}

async function startDevelopment(): Promise<void> {
  const PUBLIC_URL = `http://localhost:${PORT}`;
  const DATABASE_URL = await ensureDatabase(DATABASE_NAME);
  const inbox = await startMailInbox(printMessage);
  await startDevServer(
    { ...process.env, DATABASE_URL, PUBLIC_URL, PORT, SMTP_URL: inbox.smtpUrl },
    `http://localhost:${BUNDLER_PORT}`,
  );

  const { EXPO_PUBLIC_API_URL = `http://${findLanAddress()}:${PORT}` } = process.env;
  console.log(`
Browser:    ${PUBLIC_URL} (not port ${BUNDLER_PORT}, which has no API; the first load takes a minute)
Phone:      scan Expo's QR code with Expo Go; the phone must reach ${EXPO_PUBLIC_API_URL}
Applicant:  sign in with any e-mail address; its code is printed here
Moderator:  sign in as ${MODERATOR_EMAIL}
`);
  runExpo('apps/mobile', BUNDLER_PORT, { EXPO_PUBLIC_API_URL });
}

await startDevelopment().catch((error: unknown) => {
  console.error(error instanceof PostgresSetupError ? error.message : error);
  process.exit(1);
});
