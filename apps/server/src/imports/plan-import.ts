import { formatCaseLabel } from '@visa-timeline/core/case/labels';
import type { StoredRow } from './import-row-store';
import type { ImportWrites, IncomingRow } from './import-writer';
import { deriveActivity } from './imported-case';
import type { Matching } from './match-rows';
import type { RowLocation, RowMessage } from './sheet-types';

const AMBIGUITY_MESSAGES = {
  repeated_reference: 'Another row has the same reference.',
  ambiguous_details:
    'Several timelines have this stream, occupation, state and lodgement date, so it is unclear which one changed.',
};

export interface ImportPlan extends ImportWrites {
  /** Includes `refreshed`. */
  unchangedCount: number;
  /** The rows that match a removed timeline. */
  withheld: RowLocation[];
  ambiguous: RowMessage[];
  /** The labels of the stored cases that no row matches. */
  vanished: string[];
}

function needsRefresh(incoming: IncomingRow, stored: StoredRow): boolean {
  const { createdAt, lastUpdatedAt, isActivityKnown } = deriveActivity(incoming.sheetCase);
  return (
    incoming.referenceKey !== stored.referenceKey ||
    createdAt !== stored.createdAt ||
    lastUpdatedAt !== stored.lastUpdatedAt ||
    isActivityKnown !== stored.isActivityKnown
  );
}

export function planImport({ matches, vanished }: Matching<IncomingRow, StoredRow>): ImportPlan {
  const plan: ImportPlan = {
    added: [],
    changed: [],
    refreshed: [],
    unchangedCount: 0,
    withheld: [],
    ambiguous: [],
    vanished: vanished.flatMap(({ labelNumber }) => labelNumber ?? []).map(formatCaseLabel),
  };
  for (const { incoming, match } of matches) {
    const { tab, row } = incoming.sheetCase;
    switch (match.kind) {
      case 'new':
        plan.added.push(incoming);
        break;
      case 'removed':
        plan.withheld.push({ tab, row });
        break;
      case 'paired': {
        const update = { rowId: match.stored.id, caseId: match.caseId, incoming };
        if (incoming.contentKey !== match.stored.contentKey) {
          plan.changed.push(update);
          break;
        }
        plan.unchangedCount++;
        if (needsRefresh(incoming, match.stored)) plan.refreshed.push(update);
        break;
      }
      default:
        plan.ambiguous.push({ tab, row, message: AMBIGUITY_MESSAGES[match.kind] });
    }
  }
  return plan;
}
