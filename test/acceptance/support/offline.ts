import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';
import { DISCLAIMER_KEY } from '@visa-timeline/mobile/src/state/disclaimer';
import { QUERY_CACHE_KEY } from '@visa-timeline/mobile/src/state/query-persistence';
import { mapValues } from 'es-toolkit';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { getOwnerEmail } from '../../../dev/sample-accounts';
import { buildCase, buildEdit } from '../../support/case-builders';
import { createFaultyStorage } from '../../support/faulty-storage';
import { connectToMemoryBackend } from '../../support/memory-client';
import { networkState, setIsConnected } from './network-module';
import { createBackend, renderApp } from './render-app';

beforeEach(() => setIsConnected(true));

/** Returns the device of the owner of `buildCase(fields)`. Its requests fail in airplane mode. */
export async function createOwnerDevice(fields = {}, otherRecords = []) {
  const record = buildCase(fields);
  const backend = createBackend([record, ...otherRecords]);
  const { data, ...services } = await connectToMemoryBackend(backend, getOwnerEmail(record));
  const disk = createFaultyStorage(new Map([[DISCLAIMER_KEY, 'accepted']]));
  const device = {
    ...services,
    storage: disk.openStorage(),
    data: mapValues(data, (sendRequest) => async (...parameters) => {
      if (!networkState.isConnected) throw new NetworkError();
      return sendRequest(...parameters);
    }),
  };

  function sendFromOtherDevice(change, caseId = record.id) {
    return data.sendEdits(caseId, { userId: record.ownerId, edits: [buildEdit(change)] });
  }

  return { record, backend, device, disk, sendFromOtherDevice };
}

export function setAirplaneMode(isOn) {
  return act(async () => setIsConnected(!isOn));
}

export async function restartApp(device, initialUrl) {
  await screen.unmount();
  await renderApp(device, initialUrl);
}

export function waitForStoredCache(disk, expectedText) {
  return waitFor(() => expect(disk.values.get(QUERY_CACHE_KEY)).toContain(expectedText));
}

/** Returns `device` on a copy of `disk` in which `changeQuery` has changed each cached query. */
export function copyWithChangedCache(device, disk, changeQuery) {
  const cache = JSON.parse(disk.values.get(QUERY_CACHE_KEY));
  cache.clientState.queries.forEach(changeQuery);
  const values = new Map(disk.values).set(QUERY_CACHE_KEY, JSON.stringify(cache));
  return { ...device, storage: createFaultyStorage(values).openStorage() };
}
