import { groupBy } from 'es-toolkit';
import type { RowKeys } from './row-keys';

export interface StoredKeys extends RowKeys {
  /** Null if the case was removed. */
  caseId: string | null;
}

export type RowMatch<Stored> =
  | { kind: 'paired'; stored: Stored; caseId: string }
  | { kind: 'new' | 'removed' | 'repeated_reference' | 'ambiguous_details' };

export interface MatchState<Stored> {
  unmatchedIncoming: Set<RowKeys>;
  unmatchedStored: Set<Stored>;
  matchByRow: Map<RowKeys, RowMatch<Stored>>;
}

export interface Group<Stored> {
  incoming: RowKeys[];
  stored: Stored[];
}

export type KeySelector = (keys: RowKeys) => string | null;

export function groupRows<T extends RowKeys>(
  rows: Iterable<T>,
  selectKey: KeySelector,
): Map<string, T[]> {
  const keyedRows = [...rows].filter((row) => selectKey(row) !== null);
  return new Map(Object.entries(groupBy(keyedRows, (row) => selectKey(row) ?? '')));
}

/** Returns the unmatched rows of both sides that share a key. */
export function listGroups<S extends StoredKeys>(
  state: MatchState<S>,
  selectKey: KeySelector,
): Group<S>[] {
  if (state.unmatchedStored.size === 0) return [];
  const storedByKey = groupRows(state.unmatchedStored, selectKey);
  return [...groupRows(state.unmatchedIncoming, selectKey)].flatMap(([key, incoming]) => {
    const stored = storedByKey.get(key);
    return stored ? [{ incoming, stored }] : [];
  });
}

export function settleGroup<S>(state: MatchState<S>, group: Group<S>, match: RowMatch<S>): void {
  for (const row of group.stored) state.unmatchedStored.delete(row);
  for (const row of group.incoming) {
    state.unmatchedIncoming.delete(row);
    state.matchByRow.set(row, match);
  }
}

/** Pairs the rows one to one, and leaves the surplus of either side unmatched. */
export function pairInOrder<S extends StoredKeys>(state: MatchState<S>, group: Group<S>): void {
  for (const [index, row] of group.incoming.entries()) {
    const stored = group.stored[index];
    if (!stored) return;
    const { caseId } = stored;
    const match: RowMatch<S> = caseId ? { kind: 'paired', stored, caseId } : { kind: 'removed' };
    settleGroup(state, { incoming: [row], stored: [stored] }, match);
  }
}

export function pairIfUnique<S extends StoredKeys>(state: MatchState<S>, group: Group<S>): void {
  if (group.incoming.length === 1 && group.stored.length === 1) pairInOrder(state, group);
  else settleGroup(state, group, { kind: 'ambiguous_details' });
}
