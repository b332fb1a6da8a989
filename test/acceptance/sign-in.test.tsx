import { fireEvent, screen } from 'expo-router/testing-library';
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
const RECORD = buildCase({ labelNumber: 4821 });
let device;

beforeEach(async () => {
  device = await createDevice(createBackend([RECORD]));
});

async function signIn() {
  await enterText('E-mail address', EMAIL);
  await pressControl('Send code');
  await enterText('Code', device.codes.at(-1));
}

test('sign-in opened from Settings has a way back', async () => {
  await renderApp(device, '/settings');
  await pressControl(/^Sign in/);
  await pressControl('Back');
  await expectText("You're browsing without an account");
});

test('signing in from a timeline returns to it', async () => {
  await renderApp(device, `/timeline/${RECORD.id}`);
  await pressControl('Sign in to comment');
  await signIn();
  await expectText('Applicant #4821');
  expect(screen.queryByText('Sign in to comment')).toBeNull();
});

test('signing in from the deletion page returns to it', async () => {
  await renderApp(device, '/delete-account');
  await pressControl('Sign in to continue');
  await signIn();
  await expectText('Delete my account');
});

test('a double submit sends one e-mail', async () => {
  const { requestEmailCode } = device.auth;
  let releaseResponse;
  const response = new Promise((resolve) => (releaseResponse = resolve));
  device.auth.requestEmailCode = (email) => requestEmailCode(email).then(() => response);
  await renderApp(device, '/sign-in');
  await enterText('E-mail address', EMAIL);
  await fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
  await fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
  releaseResponse();
  await expectText('Check your e-mail');
  expect(device.codes).toHaveLength(1);
});

test.each([
  ['Privacy', 'What we store'],
  ['Terms of use', 'What you share'],
])(
  '%s opens before the disclaimer is accepted, with the contact address',
  async (label, heading) => {
    await renderApp({ ...device, storage: createMemoryStorage() });
    await pressControl(label);
    await expectText(heading);
    await expectText('contact@example.com');
  },
);
