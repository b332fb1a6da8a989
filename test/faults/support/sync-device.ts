import { randomUUID } from 'node:crypto';
import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';
import { CaseSync } from '@visa-timeline/mobile/src/state/sync/case-sync';
import { mapValues } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { createFaultyStorage } from '../../support/faulty-storage';

/**
 * Starts a `CaseSync` on `data`, and waits for its first sync. Set the result's `network` to
 * 'offline' or 'losing-responses' to break its connection.
 */
export async function startSyncDevice(data, userId, disk = createFaultyStorage()) {
  const connection = mapValues(data, (sendRequest) => async (...parameters) => {
    if (device.network === 'offline') throw new NetworkError();
    const response = await sendRequest(...parameters);
    if (device.network === 'losing-responses') throw new NetworkError();
    return response;
  });

  const device = {
    disk,
    network: 'online',
    async restart() {
      device.caseSync?.stop();
      device.caseSync = new CaseSync({
        userId,
        data: connection,
        storage: disk.openStorage(),
        createId: randomUUID,
        onRecordChange: (record) => (device.record = record),
        onSyncEnd: (error) => (device.syncError = error),
      });
      await device.caseSync.start();
    },
    async saveChange(change) {
      await device.caseSync.saveChange(change);
      await device.caseSync.waitForSync();
    },
    async reconnect() {
      device.network = 'online';
      await device.caseSync.sync();
    },
  };
  onTestFinished(() => device.caseSync.stop());
  await device.restart();
  return device;
}
