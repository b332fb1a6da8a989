import type { CommentService } from '../comment-service';
import { getCasePath } from './http-case-service';
import type { SendRequest } from './http-client';

export function getCommentsPath(caseId: string): string {
  return `${getCasePath(caseId)}/comments`;
}

export function createHttpCommentService(sendRequest: SendRequest): CommentService {
  return {
    listComments: (caseId, cursor) =>
      sendRequest('GET', getCommentsPath(caseId), { query: { cursor } }),
    postComment: (caseId, body) => sendRequest('POST', getCommentsPath(caseId), { body }),
    deleteComment: (caseId, commentId) =>
      sendRequest('DELETE', `${getCommentsPath(caseId)}/${commentId}`),
    getPostingStatus: () => sendRequest('GET', '/v1/users/me/posting-status'),
    acceptRules: () => sendRequest('PUT', '/v1/users/me/rules-acceptance'),
    reportContent: (body) => sendRequest('POST', '/v1/reports', { body }),
    listBlocks: () => sendRequest('GET', '/v1/blocks'),
    blockAuthor: (commentId) => sendRequest('POST', '/v1/blocks', { body: { commentId } }),
    deleteBlock: (blockId) => sendRequest('DELETE', `/v1/blocks/${blockId}`),
    getOwnImports: () => sendRequest('GET', '/v1/users/me/imports'),
    claimImport: (caseId) => sendRequest('POST', `${getCasePath(caseId)}/claims`),
  };
}
