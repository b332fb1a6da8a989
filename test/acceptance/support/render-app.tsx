import { randomUUID } from 'node:crypto';
import { timeoutManager } from '@tanstack/react-query';
import { AppStateProvider } from '@visa-timeline/mobile/src/state/app-state-provider';
import { DISCLAIMER_KEY } from '@visa-timeline/mobile/src/state/disclaimer';
import { configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { MemoryBackend } from '../../../dev/stand-ins/memory-backend';
import { createMemoryStorage } from '../../../dev/stand-ins/memory-storage';
import { connectToMemoryBackend } from '../../support/memory-client';

configure({ asyncUtilTimeout: 20_000 });

// The query cache's expiry timers would otherwise keep Jest running for days.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

export function createBackend(records = []) {
  return new MemoryBackend(randomUUID, records);
}

/** Returns the services of a device that has accepted the disclaimer, signed in if `email` is given. */
export async function createDevice(backend, email) {
  const storage = createMemoryStorage(new Map([[DISCLAIMER_KEY, 'accepted']]));
  return { ...(await connectToMemoryBackend(backend, email)), storage };
}

export async function renderApp(services, initialUrl = '/') {
  const Wrapper = ({ children }) => (
    <AppStateProvider services={services}>{children}</AppStateProvider>
  );
  const rendering = renderRouter('apps/mobile/src/app', { initialUrl, wrapper: Wrapper });
  // renderRouter enables fake timers.
  jest.useRealTimers();
  await rendering;
}

export async function pressControl(name, role = 'button') {
  const nativeRole = Platform.OS === 'ios' && role === 'tab' ? 'button' : role;
  await fireEvent.press(await screen.findByRole(nativeRole, { name }));
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
