import { randomUUID } from 'node:crypto';
import { focusManager } from '@tanstack/react-query';
import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';
import { getRecordKey } from '@visa-timeline/mobile/src/state/sync/record-store';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { buildCreateEdit, buildMilestone } from '../support/case-builders';
import { addMilestone } from './support/my-case';
import { createOwnerDevice, restartApp, setAirplaneMode } from './support/offline';
import { enterText, expectText, pressControl, renderApp } from './support/render-app';

async function renderSyncedCase(fields) {
  const owner = await createOwnerDevice(fields);
  await renderApp(owner.device);
  await expectText(/All changes synced/);
  return owner;
}

async function renderOfflineCase(fields) {
  const owner = await renderSyncedCase(fields);
  await setAirplaneMode(true);
  return owner;
}

async function saveVisibility(label) {
  await pressControl('Edit case details');
  await pressControl(label, 'radio');
  await pressControl('Save');
}

function switchAccount({ auth, codes }, email) {
  return act(async () => {
    await auth.signOut();
    await auth.requestEmailCode(email);
    await auth.signIn({ type: 'email', code: codes.at(-1) });
  });
}

test('acceptance 12: a milestone added in airplane mode shows at once and syncs later', async () => {
  const { record, backend } = await renderOfflineCase();
  await addMilestone('Biometrics', '1/4/25');
  await screen.findByRole('button', { name: /^Biometrics.*1 Apr 2025.*Pending/ });
  expect(backend.cases.get(record.id).milestones).toHaveLength(1);

  await setAirplaneMode(false);
  await expectText(/All changes synced/);
  expect(screen.queryByText('Pending')).toBeNull();
  expect(backend.cases.get(record.id).milestones).toHaveLength(2);
});

test('a cold start in airplane mode opens on the timeline with its pending edit', async () => {
  const { device } = await renderOfflineCase();
  await addMilestone('Biometrics', '1/4/25');
  await expectText('Pending');
  await restartApp(device);
  expect(await screen.findByRole('button', { name: /^Biometrics.*Pending/ })).toBeOnTheScreen();
});

test('a return to the foreground fetches the edits of another device', async () => {
  const { sendFromOtherDevice } = await renderSyncedCase();
  await sendFromOtherDevice({ put: [buildMilestone('biometrics', '2025-04-01')] });
  await act(async () => focusManager.onFocus());
  await expectText('1 Apr 2025');
});

test('losing the connection shows a toast', async () => {
  await renderOfflineCase();
  await expectText('No connection');
});

test('an unsynced Private warns in the toast and on the timeline, even when online', async () => {
  const { device } = await renderSyncedCase();
  device.data.sendEdits = () => Promise.reject(new NetworkError());
  await saveVisibility(/^Private/);
  await waitFor(() =>
    expect(screen.getAllByText(/Others can still see your case/)).toHaveLength(2),
  );
});

test('the warnings about an unsynced Private end when it syncs', async () => {
  await renderOfflineCase();
  await saveVisibility(/^Private/);
  await screen.findAllByText(/Others can still see/);
  await setAirplaneMode(false);
  await expectText('Private · All changes synced');
  expect(screen.queryByText(/Others can still see/)).toBeNull();
});

test('Private warns after a widening that may have reached the server', async () => {
  await renderOfflineCase({ visibility: 'private' });
  await saveVisibility(/^Anonymous/);
  await saveVisibility(/^Private/);
  expect(await screen.findAllByText(/Others may still see your case/)).not.toHaveLength(0);
});

test('a pending widening is not shown as shared', async () => {
  await renderOfflineCase({ visibility: 'private' });
  await saveVisibility(/^Anonymous/);
  await expectText('Anonymous once synced · 1 change waiting to sync');
});

test("saving Private again overrides another device's unseen widening", async () => {
  const { record, backend, sendFromOtherDevice } = await renderSyncedCase({
    visibility: 'private',
  });
  await sendFromOtherDevice({ details: { visibility: 'anonymous' } });
  await saveVisibility(/^Private/);
  await waitFor(() => expect(backend.cases.get(record.id).visibility).toBe('private'));
});

test('a refused edit shows its reason and can be corrected', async () => {
  const { record, backend, sendFromOtherDevice } = await renderOfflineCase();
  await sendFromOtherDevice({ put: [buildMilestone('nomination_approved', '2025-02-01')] });
  await addMilestone('Nomination lodged', '10/2/25');
  await expectText('Pending');
  await setAirplaneMode(false);
  await expectText(/\(1 Feb 2025\) can't be before Nomination lodged \(10 Feb 2025\)/);

  await pressControl('Review and fix');
  expect(await screen.findByLabelText('Date')).toHaveDisplayValue('10 Feb 2025');
  await enterText('Date', '10/1/25');
  await pressControl('Save');
  await expectText(/All changes synced/);
  expect(backend.cases.get(record.id).milestones[0].date).toBe('2025-01-10');
});

test('every entry of a refused second case moves over in one step', async () => {
  const { backend, device, sendFromOtherDevice } = await createOwnerDevice();
  backend.cases.clear();
  await renderApp(device);
  await pressControl('Add my case');
  await setAirplaneMode(true);
  await pressControl('Paste my timeline');
  await enterText('Your forum signature or note', '186 DE | 261313 | NSW\nMedicals: 2/4/25');
  await pressControl('Use this timeline');
  await pressControl(/^Anonymous/, 'radio');
  await pressControl('Save');
  await pressControl('Add milestone');
  await pressControl('Visa lodged', 'radio');
  await enterText('Date', '1/3/25');
  await enterText('Note (optional)', 'By my agent');
  await pressControl('Save');
  await expectText(/2 changes waiting to sync/);
  await sendFromOtherDevice(buildCreateEdit({ visibility: 'private' }), randomUUID());

  await setAirplaneMode(false);
  await pressControl('Move entries over');
  await pressControl('Save');
  await expectText('Private · All changes synced');
  expect([...backend.cases.values()]).toMatchObject([
    { milestones: [{ stage: 'visa_lodged', note: 'By my agent' }, { stage: 'health_checks' }] },
  ]);
});

test('unsent edits wait for their own account while another is signed in', async () => {
  const { record, backend, device } = await renderOfflineCase();
  await addMilestone('Biometrics', '1/4/25');
  await expectText('Pending');
  await switchAccount(device, 'next@example.com');
  await setAirplaneMode(false);
  await expectText('Start your timeline');
  expect([...backend.cases.values()]).toEqual([record]);

  await switchAccount(device, getOwnerEmail(record));
  await waitFor(() => expect(backend.cases.get(record.id).milestones).toHaveLength(2));
});

test('a failed first sync offers a retry', async () => {
  const { device } = await createOwnerDevice();
  const getOwnCase = jest.spyOn(device.data, 'getOwnCase').mockRejectedValue(new NetworkError());
  await renderApp(device);
  await expectText("Couldn't load your timeline");
  await pressControl('Retry');
  getOwnCase.mockRestore();
  await expectText(/All changes synced/);
});

test('storage that cannot be read shows an error', async () => {
  const { device, record } = await createOwnerDevice();
  const { get } = device.storage;
  device.storage.get = (key) =>
    key === getRecordKey(record.ownerId) ? Promise.reject(new Error('I/O error')) : get(key);
  await renderApp(device);
  await expectText(/storage can't be read/);
});

test('a save that cannot be stored shows an error and keeps the form', async () => {
  const { disk } = await renderSyncedCase();
  disk.isWriteFailing = true;
  await addMilestone('Biometrics', '1/4/25');
  await expectText(/storage isn't working, so nothing was saved/);
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('1/4/25');
});

test('a storage failure during a sync shows an error', async () => {
  const { disk } = await renderOfflineCase();
  disk.isWriteFailing = true;
  await setAirplaneMode(false);
  await expectText(/storage isn't working, so your timeline may be out of date/);
});

test('an unreadable record shows a notice until it is dismissed', async () => {
  const { device, disk, record } = await createOwnerDevice();
  disk.values.set(getRecordKey(record.ownerId), '{"version":1,"pend');
  await renderApp(device);
  await expectText(/copy of your timeline couldn't be read/);
  await pressControl('Dismiss');
  await waitFor(() => expect(screen.queryByText(/couldn't be read/)).toBeNull());
});

test('starting a new application says that it needs a connection', async () => {
  const dates = { visa_lodged: '2025-03-01', refused: '2026-01-10' };
  await renderApp((await createOwnerDevice({ dates })).device);
  await pressControl('Start a new application');
  await setAirplaneMode(true);
  await expectText("You're offline. Starting again needs a connection.");
});
