import type { CaseSort } from '../api/case-list';
import type { CaseRow } from './case-row';
import type { Condition } from './filter-conditions';
import { findLowerBound, getSortValue, toRange } from './sorted-rows';

// The approximate size of an empty partition, in array slots.
const OVERHEAD_SLOT_COUNT = 100;

/** The array slots that a tree of partitions has allocated. */
export interface MemoryUsage {
  slotCount: number;
}

/**
 * A set of rows, like a partial index in a database. Its sort orders and its subsets are built on
 * first use, and are then updated by each insertion and removal.
 */
export class Partition {
  /** Increases whenever a row enters or leaves. */
  version = 0;
  private readonly rowsBySort = new Map<CaseSort, CaseRow[]>();
  private readonly subsets = new Map<string, { matches: Condition[1]; partition: Partition }>();

  constructor(
    private readonly buildRows: (sort: CaseSort) => CaseRow[],
    readonly usage: MemoryUsage,
  ) {}

  /** Returns the rows in ascending order. The array is valid until the next write. */
  getRows(sort: CaseSort): readonly CaseRow[] {
    let rows = this.rowsBySort.get(sort);
    if (!rows) {
      rows = this.buildRows(sort);
      this.rowsBySort.set(sort, rows);
      this.usage.slotCount += rows.length + OVERHEAD_SLOT_COUNT;
    }
    return rows;
  }

  getSubset([key, matches]: Condition): Partition {
    let subset = this.subsets.get(key);
    if (!subset) {
      // slice() releases the spare capacity of the array that filter() grew.
      const buildRows = (sort: CaseSort): CaseRow[] => this.getRows(sort).filter(matches).slice();
      subset = { matches, partition: new Partition(buildRows, this.usage) };
      this.subsets.set(key, subset);
    }
    return subset.partition;
  }

  clearSubsets(): void {
    this.subsets.clear();
  }

  insertRow(row: CaseRow): void {
    this.editArrays(row, (rows, index) => rows.splice(index, 0, row));
  }

  removeRow(row: CaseRow): void {
    this.editArrays(row, (rows, index) => rows.splice(index, 1));
  }

  /** Calls `edit` with each array that `row` belongs in, and the index where it belongs. */
  private editArrays(row: CaseRow, edit: (rows: CaseRow[], index: number) => void): void {
    this.version += 1;
    for (const [sort, rows] of this.rowsBySort) {
      edit(rows, findLowerBound(toRange(rows), sort, getSortValue(row, sort), row.id));
    }
    for (const { matches, partition } of this.subsets.values()) {
      if (matches(row)) partition.editArrays(row, edit);
    }
  }
}
