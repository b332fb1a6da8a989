import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { ApiError } from '@visa-timeline/core/api/errors';
import { StorageError } from '@visa-timeline/mobile/src/services/service-errors';
import { CaseSync } from '@visa-timeline/mobile/src/state/sync/case-sync';
import { projectCase } from '@visa-timeline/mobile/src/state/sync/device-record';
import { clearConfirmedCase } from '@visa-timeline/mobile/src/state/sync/record-store';
import { vi } from 'vitest';
import { MemoryBackend } from '../../../dev/stand-ins/memory-backend';
import { createMemoryCaseService } from '../../../dev/stand-ins/memory-case-service';
import { MemorySession } from '../../../dev/stand-ins/memory-session';
import { createFaultyStorage } from '../../support/faulty-storage';
import { SimulatedNetwork } from './simulated-network';

const MAX_ROUND_TRIPS = 1000;

/**
 * One account's `CaseSync` on two devices: client 0 is a phone, and clients 1 and 2 are two tabs
 * of a browser. It needs a fake `setTimeout`.
 */
export class SyncSimulation {
  network = new SimulatedNetwork();
  /** Each edit that a client reported as saved, in order. */
  savedEdits = [];
  /** Each request with edits that the backend processed, in order. */
  exchanges = [];
  /** Each deletion that a user asked for. */
  deletions = [];
  idCount = 0;

  createId = () => `00000000-0000-4000-8000-${String(this.idCount++).padStart(12, '0')}`;

  constructor() {
    this.backend = new MemoryBackend(this.createId);
    this.userId = this.backend.findOrCreateAccount('applicant@example.com').user.id;
    const [phone, browser] = [0, 1].map(() => ({
      disk: createFaultyStorage(),
      session: this.createSession(),
    }));
    this.clients = [phone, browser, browser].map((device) => ({ device, records: [] }));
    for (const client of this.clients) this.restartClient(client);
  }

  createSession() {
    const session = new MemorySession(this.backend);
    session.setUserId(this.userId);
    return session;
  }

  getBackendCase() {
    return this.backend.findCaseByOwner(this.userId);
  }

  restartClient(client) {
    client.caseSync?.stop();
    client.caseSync = new CaseSync({
      userId: this.userId,
      data: this.connectToBackend(client.device.session),
      storage: client.device.disk.openStorage(),
      createId: this.createId,
      onRecordChange: (record) => client.records.push(record),
      onSyncEnd: () => undefined,
    });
    void client.caseSync.start();
  }

  /** Does what the app does between a 401 and the same user's next sign-in. */
  async signInAgain(device) {
    const clients = this.clients.filter((client) => client.device === device);
    for (const { caseSync } of clients) caseSync.stop();
    await clearConfirmedCase(device.disk.openStorage(), this.userId).catch(() => undefined);
    device.session.setUserId(null);
    device.session = this.createSession();
    for (const client of clients) this.restartClient(client);
  }

  /** `buildChange` receives the case that the client shows. */
  async saveChange({ caseSync, device, records }, buildChange) {
    const change = buildChange(projectCase(records.at(-1)));
    try {
      const id = await caseSync.saveChange(change);
      const { caseId } = records.at(-1).pending.find(({ edit }) => edit.id === id);
      this.savedEdits.push({ ...change, id, caseId, device });
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
    }
  }

  deleteCase({ caseSync, device, records }) {
    const caseId = projectCase(records.at(-1))?.id;
    if (!caseId) return;
    const deletion = { caseId, device, isConfirmed: false };
    this.deletions.push(deletion);
    caseSync.deleteCase(caseId).then(
      () => (deletion.isConfirmed = true),
      () => undefined,
    );
  }

  async deliverAll() {
    const { network } = this;
    for (let count = 0; count < MAX_ROUND_TRIPS; count++) {
      await flushMicrotasks();
      if (network.requests.length + network.responses.length === 0) return;
      await network.deliverRequest(0);
      network.deliverResponse(0);
    }
    throw new Error(`The clients still send requests after ${MAX_ROUND_TRIPS} round trips`);
  }

  /** Answers one request, and holds the response back while all other traffic completes. */
  async overtakeResponse(index) {
    await this.network.deliverRequest(index);
    const heldResponses = this.network.responses.splice(0);
    await this.deliverAll();
    this.network.responses.push(...heldResponses);
  }

  /** Ends every fault, and leaves the clients to their own retries. */
  async recover() {
    for (const { device } of this.clients) {
      device.disk.isWriteFailing = false;
      if (!device.session.findUser()) await this.signInAgain(device);
    }
    await this.deliverAll();
    vi.runOnlyPendingTimers();
    await this.deliverAll();
  }

  connectToBackend(session) {
    const service = createMemoryCaseService(this.backend, session);
    return {
      getOwnCase: () => this.network.send(() => service.getOwnCase()),
      deleteCase: (caseId) => this.network.send(() => service.deleteCase(caseId)),
      sendEdits: (caseId, request) =>
        this.network.send(async () => {
          const previousCase = this.getBackendCase();
          const response = await service.sendEdits(caseId, request);
          this.exchanges.push({ previousCase, response });
          return response;
        }),
    };
  }
}
