import { randomUUID } from 'node:crypto';
import { SAMPLE_SOURCE } from '../../../dev/sample-community/sample-source';
import { buildEdit } from '../../support/case-builders';

/** The order of the statuses in each row. `blocked` is blocked by the owner. */
export const ROLES = ['visitor', 'owner', 'other', 'blocked', 'moderator'];

const forAnyone = (status) => [status, status, status, status, status];
const forUsers = (status) => [401, status, status, status, status];
const forOwner = (status) => [401, status, 403, 403, 403];
const forModerator = (status) => [401, 403, 403, 403, status];
const OWNER_READS = [403, 200, 403, 403, 403];
const FORBIDDEN = forUsers(403);

const TIMES = {
  p50Months: 12,
  p90Months: 18,
  publishedAt: '2026-01-05',
  url: 'https://immi.homeaffairs.gov.au/',
};

/**
 * Each row is `[route, statuses, { ifPrivate, params, body }]`. `:id` defaults to the owner's case
 * and `:commentId` to their comment on it. The rows run in order, so deletions come last.
 */
export function buildAccessTable({ importedId, commentId, userId = randomUUID() }) {
  const onImport = { params: { id: importedId } };
  const onSource = { params: { id: SAMPLE_SOURCE.id } };
  const withAddress = { body: { email: 'new@example.com' } };
  const withWrongCode = { body: { attemptId: randomUUID(), code: '00000000' } };
  const withWrongToken = { body: { idToken: 'token', nonce: randomUUID() } };
  return [
    ['GET /health', forAnyone(200)],
    ['GET /v1/config', forAnyone(200)],
    ['GET /v1/openapi.json', forAnyone(200)],
    ['GET /.well-known/apple-app-site-association', forAnyone(404)],
    ['GET /.well-known/assetlinks.json', forAnyone(404)],

    ['POST /v1/auth/email', forAnyone(200), withAddress],
    ['POST /v1/auth/email/verify', forAnyone(400), withWrongCode],
    ['POST /v1/auth/google', forAnyone(400), withWrongToken],
    [
      'POST /v1/auth/apple',
      forAnyone(400),
      { body: { ...withWrongToken.body, authorizationCode: 'code' } },
    ],
    ['DELETE /v1/auth/session', forAnyone(204)],
    ['DELETE /v1/auth/sessions', forUsers(204)],

    ['GET /v1/users/me', forUsers(200)],
    ['PATCH /v1/users/me', forUsers(200), { body: { acceptedDisclaimer: true } }],
    ['PATCH /v1/users/me', forUsers(400), { body: { isModerator: true } }],
    ['GET /v1/users/me/case', forUsers(200)],
    ['GET /v1/users/me/export', forUsers(200)],
    ['GET /v1/users/me/imports', forUsers(200)],
    ['GET /v1/users/me/posting-status', forUsers(200)],
    ['PUT /v1/users/me/rules-acceptance', forUsers(204)],
    ['POST /v1/users/me/email', forUsers(200), withAddress],
    ['POST /v1/users/me/email/verify', forUsers(400), withWrongCode],

    ['GET /v1/stats/:stream/:occupation', forAnyone(200)],
    ['GET /v1/stats/place-in-line', forAnyone(200)],
    ['GET /v1/stats/track-record', forAnyone(200)],
    ['PUT /v1/published-times/:stream', forModerator(200), { body: TIMES }],
    ['GET /v1/published-times', forAnyone(200)],
    ['DELETE /v1/published-times/:stream', forModerator(204)],

    ['GET /v1/cases', forAnyone(200)],
    ['GET /v1/cases/:id', forAnyone(200), { ifPrivate: OWNER_READS }],
    ['GET /v1/cases/:id/milestones', forAnyone(200), { ifPrivate: OWNER_READS }],
    ['POST /v1/cases/:id/edits', forOwner(200), { body: { userId, edits: [buildEdit()] } }],

    ['GET /v1/cases/:id/comments', forAnyone(200), { ifPrivate: OWNER_READS }],
    ['GET /v1/cases/:id/comments', forAnyone(200), onImport],
    [
      'POST /v1/cases/:id/comments',
      [401, 200, 200, 403, 200],
      { ifPrivate: forOwner(200), body: { id: randomUUID(), body: 'Hello' } },
    ],
    [
      'POST /v1/reports',
      [401, 403, 204, 204, 204],
      { ifPrivate: FORBIDDEN, body: { commentId, reason: 'Spam' } },
    ],
    ['POST /v1/blocks', [401, 403, 204, 204, 204], { ifPrivate: FORBIDDEN, body: { commentId } }],
    ['GET /v1/blocks', forUsers(200)],
    ['DELETE /v1/blocks/:id', forUsers(204)],

    ['GET /v1/reports', forModerator(200)],
    [
      'PATCH /v1/cases/:id/comments/:commentId',
      forModerator(200),
      { ifPrivate: FORBIDDEN, body: { hidden: true } },
    ],
    ['POST /v1/bans', forModerator(204), { ifPrivate: FORBIDDEN, body: { commentId } }],
    ['GET /v1/bans', forModerator(200)],
    ['DELETE /v1/bans/:id', forModerator(204)],
    ['GET /v1/moderation-log', forModerator(200)],

    ['GET /v1/imports', forModerator(200)],
    ['GET /v1/imports/:id/cases', forModerator(200), onSource],
    ['PATCH /v1/cases/:id', FORBIDDEN, { body: { verified: true } }],
    ['PATCH /v1/cases/:id', forModerator(200), { ...onImport, body: { verified: true } }],
    ['PATCH /v1/imports/:id', forModerator(204), { ...onSource, body: { verified: true } }],
    ['POST /v1/cases/:id/claims', FORBIDDEN],
    ['POST /v1/cases/:id/claims', forUsers(204), onImport],
    ['DELETE /v1/cases/:id/claims', forModerator(204), onImport],

    ['DELETE /v1/cases/:id', forModerator(204), onImport],
    ['DELETE /v1/imports/:id', forModerator(204), onSource],
    ['DELETE /v1/cases/:id/comments/:commentId', forOwner(204)],
    ['DELETE /v1/cases/:id', forOwner(204)],
    ['DELETE /v1/users/me', forUsers(204)],
  ];
}
