import { randomUUID } from 'node:crypto';
import { getOwnerEmail, MODERATOR_EMAIL } from '../../dev/sample-accounts';
import { buildEdit } from '../support/case-builders';
import { BACKENDS } from './backends';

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

function toCommunityBackend({ name, startBackend }) {
  async function startCommunity(records) {
    const { connectDevice } = await startBackend(records);
    const connectMember = async (email = `${randomUUID()}@example.com`) =>
      createMember(await connectDevice(email));
    return {
      connectDevice,
      connectMember,
      connectOwner: (record) => connectMember(getOwnerEmail(record)),
      moderator: await createMember(await connectDevice(MODERATOR_EMAIL, { isModerator: true })),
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
export const COMMUNITY_BACKENDS = BACKENDS.map(toCommunityBackend);
