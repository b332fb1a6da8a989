import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Generated } from 'kysely';
import type { RowKeys } from './row-keys';

export interface ImportTables {
  importSources: { id: Generated<string>; name: string; importedAt: Timestamp };
  /** `caseId` is null once the case is removed. */
  importRows: RowKeys & { id: Generated<number>; sourceId: string; caseId: string | null };
}
