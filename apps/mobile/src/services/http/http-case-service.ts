import type { CaseService } from '../case-service';
import type { SendRequest } from './http-client';

export function getCasePath(caseId: string): string {
  return `/v1/cases/${encodeURIComponent(caseId)}`;
}

export function createHttpCaseService(sendRequest: SendRequest): CaseService {
  return {
    getOwnCase: () => sendRequest('GET', '/v1/users/me/case'),
    sendEdits: (caseId, body) => sendRequest('POST', `${getCasePath(caseId)}/edits`, { body }),
    deleteCase: (caseId) => sendRequest('DELETE', getCasePath(caseId)),
    listCases: (query) => sendRequest('GET', '/v1/cases', { query }),
    getCase: (caseId) => sendRequest('GET', getCasePath(caseId)),
  };
}
