import { shareFile } from '@visa-timeline/mobile/src/platform/share';
import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';
import { getRecordKey } from '@visa-timeline/mobile/src/state/sync/record-store';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { addMilestone, renderOwnCase } from './support/my-case';
import { networkState, setIsConnected } from './support/network-module';
import { createDevice, enterText, expectText, pressControl } from './support/render-app';

jest.mock('@visa-timeline/mobile/src/platform/share');

afterEach(() => {
  networkState.isConnected = true;
});

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

async function requestEmailChange() {
  await pressControl(/^Change e-mail address/);
  await enterText('New e-mail address', 'new-address@example.com');
  await pressControl('Send code');
}

test('the export reaches the share sheet as JSON', async () => {
  const { record } = await renderOwnCase({}, '/settings');
  const sharedFile = new Promise((resolve) => shareFile.mockImplementation(resolve));
  await pressControl('Export my data');
  expect(JSON.parse((await sharedFile).content).case.id).toBe(record.id);
});

test('a confirmed deletion removes the account and its case', async () => {
  const { backend } = await renderOwnCase({}, '/delete-account');
  await confirmDeletion();
  await expectText('Your account is deleted');
  expect([backend.accounts.size, backend.cases.size]).toEqual([0, 0]);
});

test('deletion clears unsent edits from the device', async () => {
  const { record, device } = await renderOwnCase();
  jest.spyOn(device.data, 'sendEdits').mockRejectedValue(new NetworkError());
  await addMilestone('Health checks', '2025-04-01');
  await pressControl('Settings', 'tab');
  await pressControl('Delete account');
  expect(await device.storage.get(getRecordKey(record.ownerId))).toContain('health_checks');
  await confirmDeletion();
  await waitFor(async () =>
    expect(await device.storage.get(getRecordKey(record.ownerId))).toBeNull(),
  );
});

test('a cancelled deletion keeps the account', async () => {
  const { backend } = await renderOwnCase({}, '/delete-account');
  await pressControl('Delete my account');
  await pressControl('Keep my account');
  expect(backend.accounts.size).toBe(1);
});

test('offline, deletion says that it needs a connection', async () => {
  await renderOwnCase({}, '/delete-account');
  await expectText('What is deleted');
  await act(() => setIsConnected(false));
  await expectText(/Deleting your account needs a connection/);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a failed deletion is reported', async () => {
  const { device } = await renderOwnCase({}, '/delete-account');
  jest.spyOn(device.auth, 'deleteUser').mockRejectedValue(new NetworkError());
  await confirmDeletion();
  await expectText(/Can't reach the server/);
  expect(screen.queryByText('Your account is deleted')).toBeNull();
});

test('Settings shows the new address once its code is entered', async () => {
  const { device } = await renderOwnCase({}, '/settings');
  await requestEmailChange();
  await enterText('Code', device.codes.at(-1));
  expect(await screen.findByRole('button', { name: /new-address@example.com/ })).toBeOnTheScreen();
});

test('a wrong confirmation code shows an inline error', async () => {
  const { device } = await renderOwnCase({}, '/settings');
  await requestEmailChange();
  await enterText('Code', device.codes.at(-1) === '00000000' ? '11111111' : '00000000');
  await expectText(/That code isn't right/);
});

test('signing out everywhere ends the session of another device', async () => {
  const { backend, record } = await renderOwnCase({}, '/settings');
  const laptop = await createDevice(backend, getOwnerEmail(record));
  await pressControl('Sign out everywhere');
  await pressControl('Sign out on all devices');
  await expectText("You're browsing without an account");
  await expect(laptop.data.getOwnCase()).rejects.toMatchObject({ status: 401 });
});
