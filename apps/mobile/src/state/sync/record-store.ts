import { ApiError } from '@visa-timeline/core/api/errors';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { StorageError } from '../../services/service-errors';
import { createDeviceRecord, type DeviceRecord } from './device-record';

/** Reads and writes one user's `DeviceRecord`. */
export class RecordStore {
  private readonly key: string;
  private readonly emptyRecord: DeviceRecord;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    newDeviceId: string,
  ) {
    this.key = `case.${userId}`;
    this.emptyRecord = createDeviceRecord(newDeviceId);
  }

  async read(): Promise<DeviceRecord> {
    return this.parseRecord(await this.storage.get(this.key));
  }

  /** `transform` may throw an `ApiError` to cancel the write. */
  async update(transform: (record: DeviceRecord) => DeviceRecord | null): Promise<void> {
    try {
      await this.storage.update(this.key, (text) => {
        const record = transform(this.parseRecord(text));
        return record && JSON.stringify(record);
      });
    } catch (error) {
      throw error instanceof ApiError ? error : new StorageError({ cause: error });
    }
  }

  subscribe(listener: () => void): () => void {
    return this.storage.subscribe(this.key, listener);
  }

  private parseRecord(text: string | null): DeviceRecord {
    return text === null ? this.emptyRecord : (JSON.parse(text) as DeviceRecord);
  }
}
