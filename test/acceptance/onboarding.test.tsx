import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { buildCase } from '../support/case-builders';
import {
  createBackend,
  createDevice,
  enterText,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

const EMAIL = 'applicant@example.com';

async function createNewInstallation(backend) {
  return { ...(await createDevice(backend)), storage: createMemoryStorage() };
}

async function requestCode() {
  await enterText('E-mail address', EMAIL);
  await pressControl('Send code');
}

test('acceptance 1: a new installation shows the disclaimer and allows browsing', async () => {
  await renderApp(await createNewInstallation(createBackend([buildCase()])));
  await expectText(/not linked to or endorsed by the Australian Government/);
  await pressControl('Accept');
  await pressControl('Browse');
  await expectText('Software Engineer');
});

test('signing in without a case leads to Case Details', async () => {
  const device = await createDevice(createBackend());
  await renderApp(device, '/sign-in');
  await requestCode();
  await enterText('Code', device.codes.at(-1));
  await expectText('Case Details');
});

test('the acceptance of the disclaimer is recorded on the account', async () => {
  const backend = createBackend();
  await renderApp(await createDevice(backend, EMAIL));
  await waitFor(() =>
    expect(backend.findOrCreateAccount(EMAIL).user.acceptedDisclaimerAt).not.toBeNull(),
  );
});

test('a wrong code shows an inline error', async () => {
  const device = await createDevice(createBackend());
  await renderApp(device, '/sign-in');
  await requestCode();
  await enterText('Code', device.codes[0] === '00000000' ? '11111111' : '00000000');
  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn't right/);
});

test('an unreachable backend offers a retry', async () => {
  const device = await createDevice(createBackend());
  jest.spyOn(device.auth, 'requestEmailCode').mockRejectedValueOnce(new NetworkError());
  await renderApp(device, '/sign-in');
  await requestCode();
  await expectText(/You can still browse/);
  await pressControl('Retry');
  await expectText('Check your e-mail');
});

test('a link to a timeline opens after the disclaimer, signed out', async () => {
  const record = buildCase({ labelNumber: 4821 });
  await renderApp(await createNewInstallation(createBackend([record])), `/timeline/${record.id}`);
  await pressControl('Accept');
  await expectText('Applicant #4821');
});

test('Back from Case Details leads to My Timeline after signing in by link', async () => {
  const device = await createDevice(createBackend());
  await renderApp(device, '/sign-in');
  await requestCode();
  await expectText('Check your e-mail');
  await act(() => router.push(`/verify#code=${device.codes.at(-1)}`));
  await expectText('Case Details');
  await pressControl('Back');
  await expectText('Start your timeline');
});

test('a failed first sync after sign-in offers a retry', async () => {
  const device = await createDevice(createBackend());
  jest.spyOn(device.data, 'getOwnCase').mockRejectedValue(new NetworkError());
  await renderApp(device, '/sign-in');
  await requestCode();
  await enterText('Code', device.codes.at(-1));
  await expectText('Retry');
});
