import { randomUUID } from 'node:crypto';
import { set } from 'es-toolkit/compat';
import { getOwnerEmail } from '../../../dev/sample-accounts';
import { seedCases } from '../../../dev/seed-database';
import { buildCase } from '../../support/case-builders';
import { startProviderServer } from '../../support/provider-server';
import { buildValidInput, listFields } from './schema-samples';

const REQUEST_PARTS = ['params', 'query', 'body'];
// The bytes that UTF-8 would give U+D800. encodeURIComponent refuses to produce them.
const ENCODED_LONE_SURROGATE = '%ED%A0%80';

export function listRouteFields(route) {
  return REQUEST_PARTS.filter((part) => route[part]).flatMap((part) =>
    listFields(route[part].describe()).map(({ path }) => [part, ...path]),
  );
}

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.isWellFormed() ? encodeURIComponent(text) : ENCODED_LONE_SURROGATE;
}

function formatUrl(route, { params, query = {} }) {
  const path = route.url.replaceAll(/:(\w+)/g, (_, name) => encodeUrlValue(params[name]));
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${path}?${pairs.map(([name, value]) => `${name}=${encodeUrlValue(value)}`).join('&')}`;
}

/** Creates a moderator with a case, and another user with a public case and a comment on it. */
async function seedCommunity(api) {
  const ownCase = buildCase();
  const otherCase = buildCase({ visibility: 'public', nickname: 'saltbush' });
  await seedCases(api.db, [ownCase, otherCase]);
  const moderator = await api.createUser(getOwnerEmail(ownCase), { isModerator: true });
  const commenter = await api.createUser(getOwnerEmail(otherCase));
  for (const { token } of [moderator, commenter]) {
    await api.sendRequest('PUT', '/v1/users/me/rules-acceptance', { token });
  }
  const body = { id: randomUUID(), body: 'Good luck' };
  await api.sendRequest('POST', `/v1/cases/${ownCase.id}/comments`, {
    token: commenter.token,
    body,
  });
  return { moderator, ownCase, otherCase, commentId: body.id };
}

/** Starts a server, and returns functions that send `route` a moderator's requests. */
export async function startRouteClient(route) {
  const api = await startProviderServer();
  const { moderator, ownCase, otherCase, commentId } = await seedCommunity(api);
  // The values that a handler checks further than its schema does.
  const knownValues = {
    params: { id: ownCase.id, commentId },
    query: { cursor: undefined },
    body: {
      userId: moderator.id,
      caseId: otherCase.id,
      commentId,
      occupationCode: '261313',
      stage: 'further_info_requested',
      date: '2025-01-01',
      dueDate: '2025-02-01',
    },
  };

  function buildInput(keptKey) {
    const parts = REQUEST_PARTS.filter((part) => route[part]);
    return Object.fromEntries(
      parts.map((part) => [part, buildValidInput(route[part], knownValues[part], keptKey)]),
    );
  }

  async function sendRequest(input, payload = JSON.stringify(input.body), headers = {}) {
    // Rows from earlier requests would get this one refused as too many, or as a duplicate.
    for (const table of ['rateLimits', 'milestones', 'reports']) {
      await api.db.deleteFrom(table).execute();
    }
    return api.sendRequest(route.method, formatUrl(route, input), {
      token: moderator.token,
      body: payload,
      headers: { ...(payload !== undefined && { 'content-type': 'application/json' }), ...headers },
    });
  }

  return {
    sendValidInput: () => sendRequest(buildInput()),
    sendPayload: (payload, headers) => sendRequest(buildInput(), payload, headers),
    /** Sends valid input, except for `value` at `path`. */
    sendFieldValue: (path, value) => sendRequest(set(buildInput(path[1]), path, value)),
  };
}
