import type { CaseListPage, CaseListQuery } from '@visa-timeline/core/api/case-list';
import type { CaseView, OwnCase } from '@visa-timeline/core/api/cases';
import type { EditsRequest, EditsResponse } from '@visa-timeline/core/api/edits';

export interface CaseService {
  getOwnCase: () => Promise<OwnCase | null>;
  sendEdits: (caseId: string, request: EditsRequest) => Promise<EditsResponse>;
  deleteCase: (caseId: string) => Promise<void>;
  listCases: (query: CaseListQuery) => Promise<CaseListPage>;
  getCase: (caseId: string) => Promise<CaseView>;
}
