import type { CaseDetails, Milestone } from '../case/types';
import type { OwnCase } from './cases';
import type { ErrorDetail } from './errors';

export const MAX_EDITS_PER_REQUEST = 50;

/** What one Save changes. With no field set it means "Still waiting". */
export interface CaseChange {
  create?: boolean;
  details?: Partial<CaseDetails>;
  put?: Milestone[];
  /** Milestone ids. */
  remove?: string[];
}

export interface CaseEdit extends CaseChange {
  id: string;
  deviceId: string;
  /** The confirmed revision that the device held when the edit was made. */
  baseRevision: number;
}

export interface EditOutcome {
  id: string;
  status: 'applied' | 'refused';
  error?: ErrorDetail;
}

export interface EditsRequest {
  /** The author of the edits. It must equal the session's user. */
  userId: string;
  edits: CaseEdit[];
}

export interface EditsResponse {
  outcomes: EditOutcome[];
  case: OwnCase | null;
}
