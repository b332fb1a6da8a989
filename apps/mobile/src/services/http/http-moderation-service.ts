import type { ModerationService } from '../moderation-service';
import { getCasePath } from './http-case-service';
import type { SendRequest } from './http-client';
import { getCommentsPath } from './http-comment-service';

function getImportPath(sourceId: string): string {
  return `/v1/imports/${encodeURIComponent(sourceId)}`;
}

export function createHttpModerationService(sendRequest: SendRequest): ModerationService {
  return {
    listQueue: (query) => sendRequest('GET', '/v1/reports', { query }),
    setCommentHidden: (caseId, commentId, hidden) =>
      sendRequest('PATCH', `${getCommentsPath(caseId)}/${commentId}`, { body: { hidden } }),
    reviewCase: (caseId, body) => sendRequest('PATCH', getCasePath(caseId), { body }),
    removeImportedCase: (caseId) => sendRequest('DELETE', getCasePath(caseId)),
    dismissClaims: (caseId) => sendRequest('DELETE', `${getCasePath(caseId)}/claims`),
    listImportSources: () => sendRequest('GET', '/v1/imports'),
    listUnverifiedCases: (sourceId, cursor) =>
      sendRequest('GET', `${getImportPath(sourceId)}/cases`, { query: { cursor } }),
    verifyImportSource: (sourceId) =>
      sendRequest('PATCH', getImportPath(sourceId), { body: { verified: true } }),
    removeImportSource: (sourceId) => sendRequest('DELETE', getImportPath(sourceId)),
    listBans: () => sendRequest('GET', '/v1/bans'),
    banAuthor: (body) => sendRequest('POST', '/v1/bans', { body }),
    liftBan: (banId) => sendRequest('DELETE', `/v1/bans/${banId}`),
    listLogEntries: (cursor) => sendRequest('GET', '/v1/moderation-log', { query: { cursor } }),
    listPublishedTimes: () => sendRequest('GET', '/v1/published-times'),
    setPublishedTimes: (stream, body) =>
      sendRequest('PUT', `/v1/published-times/${stream}`, { body }),
    deletePublishedTimes: (stream) => sendRequest('DELETE', `/v1/published-times/${stream}`),
  };
}
