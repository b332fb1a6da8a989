import { partition } from 'es-toolkit';
import {
  type Group,
  groupRows,
  type KeySelector,
  listGroups,
  type MatchState,
  pairIfUnique,
  pairInOrder,
  type RowMatch,
  settleGroup,
  type StoredKeys,
} from './match-state';
import type { RowKeys } from './row-keys';

export interface Matching<Incoming, Stored> {
  /** In the order of the incoming rows. */
  matches: { incoming: Incoming; match: RowMatch<Stored> }[];
  /** The stored cases that no row matches. */
  vanished: Stored[];
}

const selectContent: KeySelector = (keys) => keys.contentKey;
const selectReference: KeySelector = (keys) => keys.referenceKey;
const selectWholeRow: KeySelector = (keys) => `${keys.referenceKey} ${keys.contentKey}`;
const DETAIL_SELECTORS: KeySelector[] = [
  (keys) => `${keys.visaKey} ${keys.nominationKey}`,
  (keys) => keys.visaKey,
  (keys) => keys.nominationKey,
];

/** Rows with different references are different people, so one side of a pair must lack one. */
function excludeReferenced<S extends StoredKeys>({ incoming, stored }: Group<S>): Group<S> {
  const lacksReference = ({ referenceKey }: RowKeys): boolean => referenceKey === null;
  return {
    incoming: stored.some(lacksReference) ? incoming : incoming.filter(lacksReference),
    stored: incoming.some(lacksReference) ? stored : stored.filter(lacksReference),
  };
}

/** Of the rows that share a reference, keeps the first if all are identical, and otherwise none. */
function rejectRepeatedReferences<S>(state: MatchState<S>, allIncoming: RowKeys[]): void {
  for (const rows of groupRows(allIncoming, selectReference).values()) {
    const areIdentical = new Set(rows.map(selectContent)).size === 1;
    const incoming = rows.slice(areIdentical ? 1 : 0).filter((row) => !state.matchByRow.has(row));
    settleGroup(state, { incoming, stored: [] }, { kind: 'repeated_reference' });
  }
}

/** Withholds every unmatched row that could be a removed case, whatever its reference. */
function withholdRemoved<S extends StoredKeys>(
  state: MatchState<S>,
  removedRows: S[],
  selectWeakKey: KeySelector,
): void {
  const removedState = { ...state, unmatchedStored: new Set(removedRows) };
  for (const group of listGroups(removedState, selectWholeRow)) pairInOrder(removedState, group);
  for (const group of listGroups(removedState, selectContent)) pairInOrder(removedState, group);
  for (const selectKey of [...DETAIL_SELECTORS, selectWeakKey]) {
    for (const group of listGroups(removedState, selectKey)) {
      settleGroup(removedState, group, { kind: 'removed' });
    }
  }
}

/** Matches a sheet's rows with its source's stored rows, from the strongest evidence down. */
export function matchRows<Incoming extends RowKeys, Stored extends StoredKeys>(
  incomingRows: Incoming[],
  storedRows: Stored[],
  removedFromOtherSources: Stored[],
): Matching<Incoming, Stored> {
  const isLive = ({ caseId }: Stored): boolean => caseId !== null;
  const state: MatchState<Stored> = {
    unmatchedIncoming: new Set(incomingRows),
    // Live rows pair first, which leaves a removed twin to withhold the row that has changed.
    unmatchedStored: new Set(partition(storedRows, isLive).flat()),
    matchByRow: new Map(),
  };
  for (const group of listGroups(state, selectWholeRow)) pairInOrder(state, group);
  rejectRepeatedReferences(state, incomingRows);
  for (const group of listGroups(state, selectContent)) {
    // Before references, which a re-sorted sheet may have renumbered.
    const removedTwins = group.stored.filter((row) => !isLive(row));
    const incoming = group.incoming.slice(0, removedTwins.length);
    settleGroup(state, { incoming, stored: [] }, { kind: 'removed' });
  }
  for (const group of listGroups(state, selectReference)) pairInOrder(state, group);
  for (const group of listGroups(state, selectContent))
    pairInOrder(state, excludeReferenced(group));
  for (const selectKey of DETAIL_SELECTORS) {
    for (const group of listGroups(state, selectKey)) pairIfUnique(state, excludeReferenced(group));
  }

  const [unmatchedCases, removed] = partition([...state.unmatchedStored], isLive);
  withholdRemoved(state, removed, (keys) => keys.lodgementKey);
  // Another source may number its rows alike, so a reference counts only with the lodgement.
  withholdRemoved(
    state,
    removedFromOtherSources,
    (keys) => keys.referenceKey && `${keys.referenceKey} ${keys.lodgementKey}`,
  );
  const matches = incomingRows.map((incoming) => ({
    incoming,
    match: state.matchByRow.get(incoming) ?? { kind: 'new' as const },
  }));
  const referenceKeys = new Set(incomingRows.flatMap(({ referenceKey }) => referenceKey ?? []));
  const vanished = unmatchedCases.filter(
    ({ referenceKey }) => !referenceKeys.has(referenceKey ?? ''),
  );
  return { matches, vanished };
}
