import {
  type CaseChange,
  type EditsResponse,
  MAX_EDITS_PER_REQUEST,
} from '@visa-timeline/core/api/edits';
import { ApiError } from '@visa-timeline/core/api/errors';
import { applyEdit } from '@visa-timeline/core/case/apply-edit';
import { toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { CaseService } from '../../services/case-service';
import { type DeviceRecord, mergeResponse, projectCase, removeRefusedEdit } from './device-record';
import { RecordStore } from './record-store';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface CaseSyncOptions {
  userId: string;
  data: CaseService;
  storage: KeyValueStorage;
  createId: () => string;
  onRecordChange: (record: DeviceRecord) => void;
}

/** Queues one user's edits on the device and sends them to the backend. */
export class CaseSync {
  private readonly records: RecordStore;
  private unsubscribe: (() => void) | null = null;
  private syncQueue = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(private readonly options: CaseSyncOptions) {
    this.records = new RecordStore(options.storage, options.userId, options.createId());
  }

  private get isRunning(): boolean {
    return this.unsubscribe !== null;
  }

  async start(): Promise<void> {
    this.unsubscribe = this.records.subscribe(() => void this.publishRecord());
    await this.publishRecord();
    void this.sync();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    clearTimeout(this.retryTimer);
  }

  /**
   * Resolves once the edit is on disk. Rejects with an `ApiError` if it breaks a rule.
   * `replacedEditId` names a refused edit that this change corrects.
   */
  async saveChange(change: CaseChange, replacedEditId?: string): Promise<void> {
    const { createId } = this.options;
    const now = new Date();
    await this.updateRecord((record) => {
      const current = projectCase(record);
      const caseId = current?.id ?? createId();
      const edit = {
        ...change,
        id: createId(),
        deviceId: record.deviceId,
        baseRevision: record.confirmed?.revision ?? 0,
      };
      const savedAt = now.toISOString();
      const { error } = applyEdit(current, edit, {
        caseId,
        deletedIds: new Set(),
        today: toLocalDate(now),
        now: savedAt,
      });
      if (error) throw new ApiError(400, error);
      return {
        ...removeRefusedEdit(record, replacedEditId),
        pending: [...record.pending, { caseId, edit, savedAt }],
      };
    });
    void this.sync();
  }

  async discardRefusedEdit(editId: string): Promise<void> {
    await this.updateRecord((record) => removeRefusedEdit(record, editId));
  }

  /** Needs a connection. Also drops the case's unsent edits. */
  async deleteCase(caseId: string): Promise<void> {
    await this.sync();
    await this.options.data.deleteCase(caseId);
    await this.updateRecord((record) => ({
      ...mergeResponse(record, { outcomes: [], case: null }),
      pending: [],
      refused: [],
    }));
  }

  /** Sends the pending edits, or refreshes the case if there is none. A failure schedules a retry. */
  sync(): Promise<void> {
    this.syncQueue = this.syncQueue.then(() => this.drainQueue()).catch(() => this.scheduleRetry());
    return this.syncQueue;
  }

  /** For an ended session: only unsent edits stay, for the same user's next sign-in. */
  async clearConfirmedCase(): Promise<void> {
    await this.records.update((record) =>
      record.pending.length + record.refused.length > 0
        ? { ...record, confirmed: null, syncCount: 0 }
        : null,
    );
  }

  async clearRecord(): Promise<void> {
    await this.records.update(() => null);
  }

  private async drainQueue(): Promise<void> {
    clearTimeout(this.retryTimer);
    while (this.isRunning) {
      const sent = await this.records.read();
      const response = await this.sendNextBatch(sent);
      if (!this.isRunning) return;
      // If another tab merged a response meanwhile, this one may be the older of the two.
      await this.updateRecord((record) =>
        record.syncCount === sent.syncCount ? mergeResponse(record, response) : record,
      );
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      if ((await this.records.read()).pending.length === 0) return;
    }
  }

  private async sendNextBatch({ pending }: DeviceRecord): Promise<EditsResponse> {
    const { data, userId } = this.options;
    const caseId = pending[0]?.caseId;
    if (!caseId) return { outcomes: [], case: await data.getOwnCase() };
    const batch = takeWhile(pending, (queued) => queued.caseId === caseId).slice(
      0,
      MAX_EDITS_PER_REQUEST,
    );
    return data.sendEdits(caseId, { userId, edits: batch.map(({ edit }) => edit) });
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    this.retryTimer = setTimeout(() => void this.sync(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async updateRecord(transform: (record: DeviceRecord) => DeviceRecord): Promise<void> {
    await this.records.update(transform);
    await this.publishRecord();
  }

  private async publishRecord(): Promise<void> {
    const record = await this.records.read();
    if (this.isRunning) this.options.onRecordChange(record);
  }
}
