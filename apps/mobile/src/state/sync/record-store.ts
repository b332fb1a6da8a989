import { ApiError } from '@visa-timeline/core/api/errors';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { StorageError } from '../../services/service-errors';
import { createDeviceRecord, type DeviceRecord } from './device-record';
import { parseDeviceRecord } from './record-format';

export function getRecordKey(userId: string): string {
  return `case.${userId}`;
}

/** The value holds the text of each unreadable record as a JSON string, one per line. */
export function getSetAsideKey(userId: string): string {
  return `case-set-aside.${userId}`;
}

/** For an ended session: only unsent edits stay, for the same user's next sign-in. */
export function clearConfirmedCase(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.update(getRecordKey(userId), (text) => {
    const record = text === null ? null : parseDeviceRecord(text);
    if (!record) return text;
    const hasUnsentEdits = record.pending.length + record.refused.length > 0;
    return hasUnsentEdits ? JSON.stringify({ ...record, confirmed: null, syncCount: 0 }) : null;
  });
}

/** Reads and writes one user's `DeviceRecord`. A failure of `storage` is a `StorageError`. */
export class RecordStore {
  private readonly key: string;
  private readonly setAsideKey: string;
  private readonly emptyRecord: DeviceRecord;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    newDeviceId: string,
  ) {
    this.key = getRecordKey(userId);
    this.setAsideKey = getSetAsideKey(userId);
    this.emptyRecord = createDeviceRecord(newDeviceId);
  }

  /** Sets an unreadable record aside, and starts a new one. */
  async read(): Promise<DeviceRecord> {
    const text = await this.storage.get(this.key).catch((cause: unknown) => {
      throw new StorageError({ cause }, 'read');
    });
    if (text === null) return this.emptyRecord;
    const record = parseDeviceRecord(text);
    if (record) return record;
    await this.setAside(text);
    return this.read();
  }

  /** `transform` may throw an `ApiError` to cancel the write. */
  update(transform: (record: DeviceRecord) => DeviceRecord): Promise<void> {
    return this.updateText(this.key, (text) => {
      const record = text === null ? this.emptyRecord : parseDeviceRecord(text);
      if (!record) throw new Error('The stored record is unreadable, and must be set aside first');
      return JSON.stringify(transform(record));
    });
  }

  async clear(): Promise<void> {
    await this.updateText(this.key, () => null);
    await this.updateText(this.setAsideKey, () => null);
  }

  subscribe(listener: () => void): () => void {
    return this.storage.subscribe(this.key, listener);
  }

  /** The copy is written first, so that a failure between the two writes loses nothing. */
  private async setAside(unreadableText: string): Promise<void> {
    const line = `${JSON.stringify(unreadableText)}\n`;
    await this.updateText(this.setAsideKey, (lines) =>
      lines?.includes(line) ? lines : (lines ?? '') + line,
    );
    const newText = JSON.stringify({ ...this.emptyRecord, hasRecoveryNotice: true });
    await this.updateText(this.key, (text) => (text === unreadableText ? newText : text));
  }

  private async updateText(...parameters: Parameters<KeyValueStorage['update']>): Promise<void> {
    try {
      await this.storage.update(...parameters);
    } catch (error) {
      throw error instanceof ApiError ? error : new StorageError({ cause: error });
    }
  }
}
