import { randomUUID } from 'node:crypto';
import { createHttpServices } from '@visa-timeline/mobile/src/services/http/http-services';
import { partition } from 'es-toolkit';
import { seedContent } from '../../dev/seed-content';
import { seedCases } from '../../dev/seed-database';
import { MemoryBackend } from '../../dev/stand-ins/memory-backend';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { connectToMemoryBackend } from '../support/memory-client';
import { startTestServer } from '../support/test-server';

async function startMemoryBackend(records = []) {
  const backend = new MemoryBackend(randomUUID, records);
  return {
    async connectDevice(email, { isModerator = false } = {}) {
      if (isModerator) backend.findOrCreateAccount(email).user.isModerator = true;
      return connectToMemoryBackend(backend, email);
    },
  };
}

async function startHttpBackend(records = []) {
  const { server, db, inbox, createUser } = await startTestServer();
  const [importedCases, userCases] = partition(records, ({ source }) => source === 'imported');
  await seedCases(db, userCases);
  await seedContent(db, { importedCases });
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    async connectDevice(email, { isModerator = false } = {}) {
      const services = createHttpServices({ baseUrl, useCookie: false }, createMemoryStorage());
      if (isModerator) await createUser(email, { isModerator });
      if (email) {
        await services.auth.requestEmailCode(email);
        await services.auth.signIn({ type: 'email', code: inbox.getLatestMessage(email).code });
      }
      return services;
    },
  };
}

/** `connectDevice` returns one device's services, signed in if it is given an address. */
export const BACKENDS = [
  { name: 'in memory', startBackend: startMemoryBackend },
  { name: 'over HTTP', startBackend: startHttpBackend },
];
