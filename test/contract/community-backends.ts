import { randomUUID } from 'node:crypto';
import { createHttpServices } from '@visa-timeline/mobile/src/services/http/http-services';
import { partition } from 'es-toolkit';
import { getOwnerEmail, MODERATOR_EMAIL } from '../../dev/sample-accounts';
import { seedContent } from '../../dev/seed-content';
import { seedCases } from '../../dev/seed-database';
import { MemoryBackend } from '../../dev/stand-ins/memory-backend';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { buildEdit } from '../support/case-builders';
import { connectToMemoryBackend } from '../support/memory-client';
import { startTestServer } from '../support/test-server';

function startInMemory(records) {
  const backend = new MemoryBackend(randomUUID, records);
  backend.findOrCreateAccount(MODERATOR_EMAIL).user.isModerator = true;
  return (email) => connectToMemoryBackend(backend, email);
}

async function startOverHttp(records) {
  const { server, db, inbox, createUser } = await startTestServer();
  const [importedCases, userCases] = partition(records, ({ source }) => source === 'imported');
  await seedCases(db, userCases);
  await seedContent(db, { importedCases });
  await createUser(MODERATOR_EMAIL, { isModerator: true });
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return async (email) => {
    const { auth, data } = createHttpServices({ baseUrl, useCookie: false }, createMemoryStorage());
    await auth.requestEmailCode(email);
    await auth.signIn({ type: 'email', code: inbox.getLatestMessage(email).code });
    return { auth, data };
  };
}

/** Returns a `DataService` whose user has accepted the rules, with shorthands for the tests. */
async function createMember({ data }) {
  await data.acceptRules();
  const listField = async (record, field) =>
    (await data.listComments(record.id)).items.map((item) => item[field]);
  return {
    ...data,
    postOn: (record, body = 'Any news?') => data.postComment(record.id, { id: randomUUID(), body }),
    listBodies: (record) => listField(record, 'body'),
    listNames: (record) => listField(record, 'authorName'),
    async setVisibility(visibility) {
      const { user, case: ownCase } = await data.exportUserData();
      await data.sendEdits(ownCase.id, {
        userId: user.id,
        edits: [buildEdit({ details: { visibility } })],
      });
    },
  };
}

function defineBackend(name, startBackend) {
  async function startCommunity(records) {
    const connectDevice = await startBackend(records);
    const connectMember = async (email = `${randomUUID()}@example.com`) =>
      createMember(await connectDevice(email));
    return {
      connectDevice,
      connectMember,
      connectOwner: (record) => connectMember(getOwnerEmail(record)),
      moderator: await connectMember(MODERATOR_EMAIL),
      /** Reports `target` from `count` new accounts at once, and returns them. */
      async sendReports(target, count) {
        const reporters = await Promise.all(Array.from({ length: count }, () => connectMember()));
        await Promise.all(
          reporters.map((reporter) => reporter.reportContent({ ...target, reason: 'Spam' })),
        );
        return reporters;
      },
    };
  }
  return { name, startCommunity };
}

/** The imported ones among the records of `startCommunity` form one source. */
export const COMMUNITY_BACKENDS = [
  defineBackend('in memory', startInMemory),
  defineBackend('over HTTP', startOverHttp),
];
