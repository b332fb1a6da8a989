import { StorageError } from '@visa-timeline/mobile/src/services/service-errors';
import {
  clearConfirmedCase,
  getRecordKey,
  getSetAsideKey,
} from '@visa-timeline/mobile/src/state/sync/record-store';
import { describe, expect, test } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { MemoryBackend } from '../../dev/stand-ins/memory-backend';
import { buildCase } from '../support/case-builders';
import { createFaultyStorage } from '../support/faulty-storage';
import { connectToMemoryBackend } from '../support/memory-client';
import VERSION_1_RECORD from './fixtures/device-record-v1.json';
import { startSyncDevice } from './support/sync-device';

const CASE = buildCase({ id: VERSION_1_RECORD.confirmed.id });
const RECORD_KEY = getRecordKey(CASE.ownerId);

function createDisk(recordText) {
  return createFaultyStorage(new Map([[RECORD_KEY, recordText]]));
}

async function startDevice(disk, overrides = {}) {
  const backend = new MemoryBackend(() => crypto.randomUUID(), [CASE]);
  const { data } = await connectToMemoryBackend(backend, getOwnerEmail(CASE));
  return startSyncDevice({ ...data, ...overrides }, CASE.ownerId, disk);
}

function listSetAsideTexts({ values }) {
  const lines = values.get(getSetAsideKey(CASE.ownerId)).trimEnd().split('\n');
  return lines.map((line) => JSON.parse(line));
}

// Devices hold records in this format under this key. Never edit either; add a fixture instead.
test('a version 1 record opens, keeps its refusal and sends its pending edit', async () => {
  const values = new Map([[`case.${CASE.ownerId}`, JSON.stringify(VERSION_1_RECORD)]]);
  const { record } = await startDevice(createFaultyStorage(values));
  expect(record).toMatchObject({
    confirmed: { visibility: 'private', currentStage: 'further_info_requested' },
    pending: [],
    refused: VERSION_1_RECORD.refused,
  });
});

describe.each([
  ['truncated', JSON.stringify(VERSION_1_RECORD).slice(0, 200)],
  ['of a newer version', JSON.stringify({ ...VERSION_1_RECORD, version: 99 })],
  ['of the wrong shape', JSON.stringify({ ...VERSION_1_RECORD, pending: [{}] })],
  ['not an object', 'null'],
  ['empty', ''],
])('a record that is %s', (_, text) => {
  test('is set aside, and the case is fetched again with a notice', async () => {
    const { disk, record } = await startDevice(createDisk(text));
    expect(listSetAsideTexts(disk)).toEqual([text]);
    expect(record).toMatchObject({ hasRecoveryNotice: true, confirmed: { id: CASE.id } });
  });

  test('survives the end of a session', async () => {
    const disk = createDisk(text);
    await clearConfirmedCase(disk.openStorage(), CASE.ownerId);
    expect(disk.values.get(RECORD_KEY)).toBe(text);
  });
});

test('a second unreadable record does not overwrite the first', async () => {
  const device = await startDevice(createDisk('first'));
  device.disk.values.set(RECORD_KEY, 'second');
  await device.restart();
  expect(listSetAsideTexts(device.disk)).toEqual(['first', 'second']);
});

test('an unreadable record stays in place if it cannot be set aside', async () => {
  const disk = createDisk('damaged');
  disk.isWriteFailing = true;
  expect((await startDevice(disk)).syncError).toBeInstanceOf(StorageError);
  expect(disk.values.get(RECORD_KEY)).toBe('damaged');
});

test('a failed read is reported, and the record opens on the next attempt', async () => {
  const disk = createDisk(JSON.stringify(VERSION_1_RECORD));
  disk.isReadFailing = true;
  const device = await startDevice(disk);
  expect(device.syncError).toBeInstanceOf(StorageError);
  disk.isReadFailing = false;
  await device.caseSync.sync();
  expect(device).toMatchObject({ syncError: null, record: { refused: VERSION_1_RECORD.refused } });
});

test('a save that cannot be written fails and is not sent', async () => {
  const device = await startDevice();
  device.disk.isWriteFailing = true;
  await expect(device.saveChange({})).rejects.toBeInstanceOf(StorageError);
  device.disk.isWriteFailing = false;
  await device.caseSync.sync();
  expect(device.record.confirmed.revision).toBe(1);
});

test('a response that arrives after sign-out stores nothing', async () => {
  let signOut = null;
  const device = await startDevice(createDisk('damaged'), {
    async getOwnCase() {
      await signOut?.();
      return VERSION_1_RECORD.confirmed;
    },
  });
  signOut = () => {
    device.caseSync.stop();
    return device.caseSync.clearRecord();
  };
  await device.caseSync.sync();
  expect([...device.disk.values.keys()]).toEqual([]);
});
