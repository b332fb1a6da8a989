import { isEqual } from 'es-toolkit/predicate/isEqual';
import { CASE_SORTS, type CaseFilter, type CaseSort } from '../api/case-list';
import type { CaseCount } from '../api/statistics';
import { deriveProgress } from '../case/timeline';
import type { CaseRecord } from '../case/types';
import type { CalendarDate } from '../dates/calendar-date';
import { buildCaseRow, type CaseRow, type IndexedCase } from './case-row';
import {
  type Condition,
  findSortBounds,
  listCategoryConditions,
  listResidualConditions,
} from './filter-conditions';
import { Partition } from './partition';
import {
  compareRow,
  countRows,
  findRowIndex,
  getSortValue,
  listRows,
  narrowRange,
  omitRow,
  type RowRange,
  toRange,
} from './sorted-rows';

export const DEFAULT_SORT: CaseSort = 'updated';

// Above this many changes, sorting again is faster than editing every array for each change.
const MAX_INCREMENTAL_CHANGES = 200;
// These three bound the memory that requests with many different filters can claim.
const MAX_SLOTS_PER_ROW = 80;
const MIN_SLOT_BUDGET = 1_000_000;
const MAX_MEMOIZED_RESULTS = 1000;

interface MemoizedResult {
  version: number;
  value: unknown;
}

/** The non-private cases in memory. Lists and statistics both select their rows from it. */
export class CaseIndex {
  private readonly rowsById = new Map<string, CaseRow>();
  private readonly results = new Map<string, MemoizedResult>();
  private root = this.createRoot();

  /** Removes `deletedIds`, then inserts or replaces `cases`. A private case is removed. */
  applyChanges(cases: readonly IndexedCase[], deletedIds: readonly string[] = []): void {
    if (cases.length + deletedIds.length > MAX_INCREMENTAL_CHANGES) {
      this.root = this.createRoot();
      this.results.clear();
    }
    for (const id of deletedIds) this.replaceRow(id, undefined);
    for (const source of cases) {
      this.replaceRow(
        source.id,
        source.visibility === 'private' ? undefined : buildCaseRow(source),
      );
    }
  }

  /** Sorts the rows now, so that no later request has to. */
  prepareSorts(): void {
    for (const sort of CASE_SORTS) this.root.getRows(sort);
  }

  /** Returns the rows that match `filter`, ascending by its sort. It ignores `similarTo`. */
  selectRows(filter: CaseFilter, today: CalendarDate): RowRange {
    const matches = this.selectMatches(filter, today);
    const excludedIndex = this.findExcludedIndex(filter, matches);
    return excludedIndex === -1 ? matches : omitRow(matches, excludedIndex);
  }

  /** Counts the rows of `selectRows` without copying them. */
  countCases(filter: CaseFilter, today: CalendarDate): CaseCount {
    const matches = this.selectMatches(filter, today);
    const excludedCount = this.findExcludedIndex(filter, matches) === -1 ? 0 : 1;
    return { count: countRows(matches) - excludedCount, filter };
  }

  /**
   * Returns the result of `compute`, which is reused until a case in `scope` changes. `name` must
   * identify every input of `compute` other than `scope` and `today`.
   */
  memoizeResult<T>(name: string, scope: CaseFilter, today: CalendarDate, compute: () => T): T {
    const conditions = listCategoryConditions(scope, today);
    const { version } = this.getPartition(conditions);
    const resultKey = [name, today, ...conditions.map(([key]) => key)].join();
    const result = this.results.get(resultKey);
    if (result?.version === version) return result.value as T;

    const value = compute();
    if (this.results.size >= MAX_MEMOIZED_RESULTS) this.results.clear();
    // `compute` may have evicted the partition, and its replacement counts versions from 0.
    this.results.set(resultKey, { version: this.getPartition(conditions).version, value });
    return value;
  }

  private findExcludedIndex({ excludeId, sort }: CaseFilter, matches: RowRange): number {
    const row = excludeId && this.rowsById.get(excludeId);
    return row ? findRowIndex(matches, sort ?? DEFAULT_SORT, row) : -1;
  }

  private selectMatches(filter: CaseFilter, today: CalendarDate): RowRange {
    const sort = filter.sort ?? DEFAULT_SORT;
    const categories = listCategoryConditions(filter, today);
    const residuals = listResidualConditions(filter, sort);
    const bounds = findSortBounds(filter, sort);
    if (!bounds) return toRange(this.getPartition([...categories, ...residuals]).getRows(sort));
    // Scanning a date range costs less than building a partition that few requests would share.
    return residuals.reduce(
      (range, [, matches]) => toRange(listRows(range).filter(matches)),
      narrowRange(toRange(this.getPartition(categories).getRows(sort)), sort, bounds),
    );
  }

  private createRoot(): Partition {
    const sortRows = (sort: CaseSort): CaseRow[] =>
      [...this.rowsById.values()].sort((left, right) =>
        compareRow(left, sort, getSortValue(right, sort), right.id),
      );
    return new Partition(sortRows, { slotCount: 0 });
  }

  private getPartition(conditions: readonly Condition[]): Partition {
    const { usage } = this.root;
    if (usage.slotCount > MIN_SLOT_BUDGET + MAX_SLOTS_PER_ROW * this.rowsById.size) {
      this.root.clearSubsets();
      this.results.clear();
      usage.slotCount = 0;
    }
    return conditions.reduce((partition, condition) => partition.getSubset(condition), this.root);
  }

  private replaceRow(id: string, row: CaseRow | undefined): void {
    const previous = this.rowsById.get(id);
    if (isEqual(previous, row)) return;
    if (previous) {
      this.root.removeRow(previous);
      this.rowsById.delete(id);
    }
    if (row) {
      this.root.insertRow(row);
      this.rowsById.set(id, row);
    }
  }
}

export function buildCaseIndex(records: readonly CaseRecord[]): CaseIndex {
  const index = new CaseIndex();
  index.applyChanges(
    records.map((record) => ({ ...record, ...deriveProgress(record.milestones) })),
  );
  return index;
}
