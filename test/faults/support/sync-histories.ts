import { ApiError } from '@visa-timeline/core/api/errors';
import { STAGES, STATES, VISIBILITIES } from '@visa-timeline/core/case/enums';
import fc from 'fast-check';
import { vi } from 'vitest';
import { DEFAULT_DETAILS } from '../../support/case-builders';

const OVERLOAD_ERROR = new ApiError(429, { code: 'rate_limited', message: 'Try again later.' });

function buildChange(shownCase, { kind, index, stage, day, state, visibility }, newId) {
  const milestone = { id: newId, stage, date: `2026-01-0${day}`, note: newId };
  if (!shownCase) {
    const details = { ...DEFAULT_DETAILS, nickname: 'Wombat', state, visibility };
    return { create: true, details, put: [{ ...milestone, stage: 'visa_lodged' }] };
  }
  const existing = shownCase.milestones[index % shownCase.milestones.length] ?? milestone;
  return {
    add: { put: [milestone] },
    move: { put: [{ ...milestone, id: existing.id, stage: existing.stage }] },
    remove: { remove: [existing.id] },
    setState: { details: { state } },
    setVisibility: { details: { visibility } },
    addWithVisibility: { details: { visibility }, put: [milestone] },
    stillWaiting: {},
    // The device accepts this edit, and the backend rejects any request that holds it.
    malformed: { details: { visibility }, put: [milestone], unknownField: true },
  }[kind];
}

/** Each action's relative frequency and effect. */
const ACTIONS = {
  save: [
    12,
    (simulation, client, step) =>
      simulation.saveChange(client, (shown) => buildChange(shown, step, simulation.createId())),
  ],
  deliverRequest: [6, ({ network }, _, { index }) => network.deliverRequest(index)],
  repeatRequest: [
    2,
    ({ network }, _, { index }) => network.deliverRequest(index, { isRepeated: true }),
  ],
  loseRequest: [1, ({ network }, _, { index }) => network.failRequest(index)],
  delayRequest: [2, ({ network }, _, { index }) => network.failRequest(index, { isDelayed: true })],
  throttleRequest: [
    1,
    ({ network }, _, { index }) => network.failRequest(index, { error: OVERLOAD_ERROR }),
  ],
  deliverResponse: [6, ({ network }, _, { index }) => network.deliverResponse(index)],
  loseResponse: [2, ({ network }, _, { index }) => network.loseResponse(index)],
  deliverAll: [3, (simulation) => simulation.deliverAll()],
  overtakeResponse: [3, (simulation, _, { index }) => simulation.overtakeResponse(index)],
  runRetries: [2, () => vi.runOnlyPendingTimers()],
  foreground: [2, (_, { caseSync }) => void caseSync.sync()],
  restart: [2, (simulation, client) => simulation.restartClient(client)],
  expireSession: [1, (_, { device }) => device.session.setUserId(null)],
  signInAgain: [2, (simulation, { device }) => simulation.signInAgain(device)],
  setStorageFault: [1, (_, { device }, { index }) => (device.disk.isWriteFailing = index < 2)],
  deleteCase: [1, (simulation, client) => simulation.deleteCase(client)],
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  clientIndex: fc.nat(2),
  index: fc.nat(5),
  kind: fc.constantFrom(
    'add',
    'move',
    'remove',
    'setState',
    'setVisibility',
    'addWithVisibility',
    'stillWaiting',
    'malformed',
  ),
  stage: fc.constantFrom(...STAGES),
  day: fc.integer({ min: 1, max: 9 }),
  state: fc.constantFrom(...STATES),
  visibility: fc.constantFrom(...VISIBILITIES),
});

export const historyArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

export async function runStep(simulation, step) {
  const [, runAction] = ACTIONS[step.action];
  await runAction(simulation, simulation.clients[step.clientIndex], step);
}
