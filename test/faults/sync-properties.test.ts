import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { findEditError } from '@visa-timeline/core/case/edit-validation';
import { keyBy, pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { historyArbitrary, runStep } from './support/sync-histories';
import { SyncSimulation } from './support/sync-simulation';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const SEED = 186;
const COMPARED_FIELDS = ['id', 'revision', 'state', 'visibility', 'milestones'];

vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

/** Returns the saved edits that reached the backend, in order of first arrival, with `status`. */
function listArrivals({ exchanges, savedEdits }) {
  const arrivalById = new Map();
  for (const exchange of exchanges) {
    for (const { id, status } of exchange.response.outcomes) {
      // An edit that no user saved is the retried visibility of a malformed one.
      const edit = savedEdits.find((saved) => saved.id === id) ?? { id };
      if (!arrivalById.has(id)) arrivalById.set(id, { ...edit, status, exchange });
    }
  }
  return [...arrivalById.values()];
}

function expectEmptyQueues({ clients }) {
  for (const { records } of clients) expect(records.at(-1).pending).toEqual([]);
}

function expectConvergenceOnValidCase(simulation) {
  const backendCase = simulation.getBackendCase();
  for (const { records } of simulation.clients) {
    expect(pick(records.at(-1).confirmed ?? {}, COMPARED_FIELDS)).toEqual(
      pick(backendCase ?? {}, COMPARED_FIELDS),
    );
  }
  if (!backendCase) return;
  expect(findEditError(backendCase, { put: backendCase.milestones }, '2026-12-31')).toBeNull();
}

function expectNoEditAppliedTwice({ exchanges }, arrivals) {
  for (const exchange of exchanges) {
    const newEdits = arrivals.filter((arrival) => arrival.exchange === exchange);
    const writes = newEdits.filter(
      ({ status, details }) => status === 'applied' || details?.visibility,
    );
    const revisionCount =
      (exchange.response.case?.revision ?? 0) - (exchange.previousCase?.revision ?? 0);
    expect(revisionCount).toBeLessThanOrEqual(writes.length);
  }
}

function expectCaseToEqualAppliedEdits(simulation, arrivals) {
  const backendCase = simulation.getBackendCase();
  if (!backendCase) return;
  const applied = arrivals.filter(
    ({ status, caseId }) => status === 'applied' && caseId === backendCase.id,
  );
  const expectedMilestones = keyBy(
    applied.flatMap(({ put = [] }) => put),
    ({ id }) => id,
  );
  for (const id of applied.flatMap(({ remove = [] }) => remove)) {
    Reflect.deleteProperty(expectedMilestones, id);
  }
  const milestones = backendCase.milestones.map((milestone) =>
    pick(milestone, ['id', 'stage', 'date', 'note']),
  );
  expect(keyBy(milestones, ({ id }) => id)).toEqual(expectedMilestones);
  expect(backendCase.state).toBe(applied.findLast(({ details }) => details?.state).details.state);
}

function expectEachEditAppliedOrShownAsRefused({ clients, savedEdits, deletions }, arrivals) {
  for (const { id, caseId, device } of savedEdits) {
    const isDeletedWithCase = deletions.some(
      (deletion) =>
        deletion.isConfirmed && deletion.caseId === caseId && deletion.device === device,
    );
    if (isDeletedWithCase) continue;
    const isApplied = arrivals.some((arrival) => arrival.id === id && arrival.status === 'applied');
    const { refused } = clients.find((client) => client.device === device).records.at(-1);
    const refusals = refused.filter(
      (queued) => queued.edit.id === id || (queued.edit.create && queued.caseId === caseId),
    );
    expect(refusals).toHaveLength(isApplied ? 0 : 1);
  }
}

function expectArrivalInSavedOrder({ clients, savedEdits }, arrivals) {
  for (const { device } of clients) {
    const arrivedIds = arrivals.filter((edit) => edit.device === device).map(({ id }) => id);
    expect(arrivedIds).toEqual(
      savedEdits.map(({ id }) => id).filter((id) => arrivedIds.includes(id)),
    );
  }
}

function expectNoRevisionRollback({ clients }) {
  for (const { records } of clients) {
    const revisionById = new Map();
    for (const { id, revision } of records.flatMap(({ confirmed }) => confirmed ?? [])) {
      expect(revision).toBeGreaterThanOrEqual(revisionById.get(id) ?? 0);
      revisionById.set(id, revision);
    }
  }
}

function expectDeletedCasesToStayDeleted({ deletions, backend }) {
  const confirmedDeletions = deletions.filter(({ isConfirmed }) => isConfirmed);
  expect(confirmedDeletions.filter(({ caseId }) => backend.cases.has(caseId))).toEqual([]);
}

async function checkHistory(steps) {
  vi.clearAllTimers();
  const simulation = new SyncSimulation();
  for (const step of steps) {
    await flushMicrotasks();
    await runStep(simulation, step);
  }
  await simulation.recover();
  expectEmptyQueues(simulation);

  for (const { caseSync } of simulation.clients) void caseSync.sync();
  await simulation.deliverAll();
  const arrivals = listArrivals(simulation);
  expectConvergenceOnValidCase(simulation);
  expectNoEditAppliedTwice(simulation, arrivals);
  expectCaseToEqualAppliedEdits(simulation, arrivals);
  expectEachEditAppliedOrShownAsRefused(simulation, arrivals);
  expectArrivalInSavedOrder(simulation, arrivals);
  expectNoRevisionRollback(simulation);
  expectDeletedCasesToStayDeleted(simulation);
}

test('devices converge, and each edit is applied once or shown as refused', { timeout: 0 }, () =>
  fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
    seed: SEED,
    numRuns: HISTORY_COUNT,
  }),
);
