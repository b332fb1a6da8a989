import type {
  CaseProgress,
  CaseRecord,
  RecordedMilestone,
  VisibilityWrite,
} from '@visa-timeline/core/case/types';
import type { Generated, JSONColumnType } from 'kysely';

interface CasesTable extends CaseProgress, Omit<CaseRecord, 'milestones' | 'visibilityWrites'> {
  serial: Generated<number>;
  visibilityWrites: JSONColumnType<VisibilityWrite[]>;
}

export interface CaseTables {
  cases: CasesTable;
  milestones: RecordedMilestone & { caseId: string };
  /** `errorCode` is null for an applied edit. */
  editOutcomes: { userId: string; editId: string; caseId: string; errorCode: string | null };
  deletedIds: { userId: string; id: string };
  /** One row. A trigger increments it once for each transaction that writes to `cases`. */
  changeCounter: { stamp: number };
  /** The stamp of each case's latest insert, update or deletion. The same trigger writes it. */
  caseChanges: { caseSerial: number; stamp: number };
}
