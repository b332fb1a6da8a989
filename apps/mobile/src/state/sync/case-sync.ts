import type { CaseChange } from '@visa-timeline/core/api/edits';
import { createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import { Mutex } from 'es-toolkit/promise/mutex';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { CaseService } from '../../services/case-service';
import { type DeviceRecord, queueChange, removeRefusedEdit } from './device-record';
import { mergeCaseDeletion, mergeRejection, mergeResponse } from './merge-response';
import { RecordStore } from './record-store';
import { sendBatch } from './send-batch';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface CaseSyncOptions {
  userId: string;
  data: CaseService;
  storage: KeyValueStorage;
  createId: () => string;
  onRecordChange: (record: DeviceRecord) => void;
  /** `error` is null after a success. */
  onSyncEnd: (error: Error | null) => void;
}

/** Queues one user's edits on the device and sends them to the backend. */
export class CaseSync {
  private readonly records: RecordStore;
  private readonly requestMutex = new Mutex();
  private unsubscribe: (() => void) | null = null;
  /** The sync that waits for `requestMutex`. Later callers share it. */
  private waitingSync: Promise<void> | null = null;
  private latestSync = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(private readonly options: CaseSyncOptions) {
    this.records = new RecordStore(options.storage, options.userId, options.createId());
  }

  private get isRunning(): boolean {
    return this.unsubscribe !== null;
  }

  /** Reports the stored record, then syncs. */
  start(): Promise<void> {
    this.unsubscribe = this.records.subscribe(() => void this.refreshRecord());
    return this.sync();
  }

  /** After this, nothing is sent, stored or reported, even if a response is still on its way. */
  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    clearTimeout(this.retryTimer);
  }

  /**
   * Resolves to the edit's id once it is on disk. Rejects with an `ApiError` if it breaks a rule.
   * `replacedEditId` names a refused edit that this change corrects.
   */
  async saveChange(change: CaseChange, replacedEditId?: string): Promise<string> {
    const { createId } = this.options;
    const edit = { ...change, id: createId() };
    await this.updateRecord((record) =>
      queueChange(removeRefusedEdit(record, replacedEditId), edit, createId(), new Date()),
    );
    void this.sync();
    return edit.id;
  }

  discardRefusedEdit(editId: string): Promise<void> {
    return this.updateRecord((record) => removeRefusedEdit(record, editId));
  }

  dismissRecoveryNotice(): Promise<void> {
    return this.updateRecord((record) => ({ ...record, hasRecoveryNotice: false }));
  }

  /** Needs a connection. Also drops the case's unsent edits. */
  deleteCase(caseId: string): Promise<void> {
    return this.runRequests(async () => {
      // A `create` without an outcome could otherwise arrive after the deletion.
      const { confirmed } = await this.drainQueue();
      if (confirmed?.id === caseId) await this.options.data.deleteCase(caseId);
      await this.updateRecord((record) => mergeCaseDeletion(record, caseId));
    });
  }

  /** Sends the pending edits, or refreshes the case if there is none. Never rejects. */
  sync(): Promise<void> {
    this.waitingSync ??= this.runRequests(async () => {
      this.waitingSync = null;
      await this.drainQueue();
    }).catch(() => undefined);
    this.latestSync = this.waitingSync;
    return this.latestSync;
  }

  /** Resolves when the syncs requested so far have succeeded or failed. */
  waitForSync(): Promise<void> {
    return this.latestSync;
  }

  clearRecord(): Promise<void> {
    return this.records.clear();
  }

  private async runRequests(sendRequests: () => Promise<void>): Promise<void> {
    await this.requestMutex.acquire();
    clearTimeout(this.retryTimer);
    try {
      await sendRequests();
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      if (this.isRunning) this.options.onSyncEnd(null);
    } catch (error) {
      this.handleFailure(error);
      throw error;
    } finally {
      this.requestMutex.release();
    }
  }

  private async drainQueue(): Promise<DeviceRecord> {
    let record = await this.readRecord();
    let isMerged: boolean;
    do {
      isMerged = await this.exchangeBatch(record);
      record = await this.readRecord();
    } while (!isMerged || record.pending.length > 0);
    return record;
  }

  /** Returns true if the backend's current case was merged into the record. */
  private async exchangeBatch(sent: DeviceRecord): Promise<boolean> {
    const { data, userId, createId } = this.options;
    const response = await sendBatch(data, userId, sent.pending);
    let isMerged = false;
    await this.updateRecord((record) => {
      if (!response) {
        const isStillFirst = record.pending[0]?.edit.id === sent.pending[0]?.edit.id;
        return isStillFirst ? mergeRejection(record, createId()) : record;
      }
      // If another tab merged a response meanwhile, this one may be the older of the two.
      isMerged = record.syncCount === sent.syncCount;
      return isMerged ? mergeResponse(record, response) : record;
    });
    return isMerged;
  }

  private handleFailure(error: unknown): void {
    if (!this.isRunning) return;
    this.options.onSyncEnd(error as Error);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.sync(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private assertRunning(): void {
    if (!this.isRunning) throw createUnauthenticatedError();
  }

  private async updateRecord(transform: (record: DeviceRecord) => DeviceRecord): Promise<void> {
    await this.records.update((record) => {
      this.assertRunning();
      return transform(record);
    });
    await this.refreshRecord();
  }

  /** Never rejects: a write that succeeded must not look failed, or the user would repeat it. */
  private async refreshRecord(): Promise<void> {
    await this.readRecord().catch((error: unknown) => this.handleFailure(error));
  }

  private async readRecord(): Promise<DeviceRecord> {
    const record = await this.records.read();
    this.assertRunning();
    this.options.onRecordChange(record);
    return record;
  }
}
