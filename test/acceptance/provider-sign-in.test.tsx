import { createHash } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createInvalidCredentialError } from '@visa-timeline/core/api/auth-errors';
import { isRunningInExpoGo } from 'expo';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { act, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';
import {
  createBackend,
  createDevice,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

function mockNativeButton(title) {
  const { Button } = jest.requireActual('react-native');
  return ({ onPress }) => <Button title={title} accessibilityLabel={title} onPress={onPress} />;
}

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSigninButton: Object.assign(mockNativeButton('Sign in with Google'), { Size: {} }),
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: mockNativeButton('Sign in with Apple'),
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = { googleIosClientId: 'ios-client' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra } } };
});

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
  };
});

const BOTH_PROVIDERS = { googleClientId: 'web-client', hasAppleSignIn: true };

beforeEach(() => {
  NativeModules.RNGoogleSignin = {};
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
  isRunningInExpoGo.mockReturnValue(false);
  isAvailableAsync.mockResolvedValue(true);
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: `token-for-${nonce}`,
    authorizationCode: 'apple-code',
  }));
});

/** Renders sign-in on a backend that accepts and records every provider credential. */
async function renderSignIn(providerConfig = BOTH_PROVIDERS) {
  const device = await createDevice(createBackend());
  const config = { ...(await device.data.getConfig()), ...providerConfig, notice: 'Test server' };
  const { signIn } = device.auth;
  const credentials = [];
  device.data.getConfig = async () => config;
  device.auth.signIn = async (credential) => {
    credentials.push(credential);
    await device.auth.requestEmailCode('applicant@example.com');
    await signIn({ type: 'email', code: device.codes.at(-1) });
  };
  await renderApp(device, '/sign-in');
  await expectText(config.notice);
  return { device, credentials };
}

test("Google's token signs in", async () => {
  const { credentials } = await renderSignIn();
  await pressControl('Sign in with Google');
  await expectText('Case Details');
  expect(credentials).toEqual([{ type: 'google', idToken: 'google-token' }]);
});

test('Apple gets the digest of the nonce that the backend gets', async () => {
  const { credentials } = await renderSignIn();
  await pressControl('Sign in with Apple');
  await expectText('Case Details');
  const digest = createHash('sha256').update(credentials[0].nonce).digest('hex');
  expect(credentials).toMatchObject([
    { type: 'apple', idToken: `token-for-${digest}`, authorizationCode: 'apple-code' },
  ]);
});

test('a refused credential shows an inline error', async () => {
  const { device } = await renderSignIn();
  device.auth.signIn = () => Promise.reject(createInvalidCredentialError('google'));
  await pressControl('Sign in with Google');
  await expectText("We couldn't confirm your Google sign-in. Try again.");
});

test.each([
  ['Google', () => GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null })],
  ['Apple', () => signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' })],
])("cancelling %s's dialog shows no error", async (provider, cancelDialog) => {
  cancelDialog();
  const { credentials } = await renderSignIn();
  await pressControl(`Sign in with ${provider}`);
  // The query library reports a settled mutation in a timer with no delay.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(screen.queryByText(/Try again/)).toBeNull();
  expect(credentials).toEqual([]);
});

test.each([
  ['Google is not configured', { googleClientId: null }, () => {}, 'Apple'],
  ['Apple is not configured', { hasAppleSignIn: false }, () => {}, 'Google'],
  ["Google's native module is absent", {}, () => delete NativeModules.RNGoogleSignin, 'Apple'],
  ['Apple would name Expo Go', {}, () => isRunningInExpoGo.mockReturnValue(true), 'Google'],
  ['Apple is unavailable', {}, () => isAvailableAsync.mockResolvedValue(false), 'Google'],
])(
  'when %s, only the other button shows',
  async (_name, config, prepareDevice, expectedProvider) => {
    prepareDevice();
    await renderSignIn({ ...BOTH_PROVIDERS, ...config });
    const button = await screen.findByRole('button', { name: `Sign in with ${expectedProvider}` });
    expect(screen.getAllByRole('button', { name: /^Sign in with/ })).toEqual([button]);
  },
);
