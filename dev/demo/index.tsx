import '@expo/metro-runtime';
import { createApp } from '@visa-timeline/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { toast } from 'sonner-native';
import { MODERATOR_EMAIL } from '../sample-accounts';
import { simulateContent } from '../sample-community/simulate-content';
import { createSampleCases, SAMPLE_NOTICE } from '../sample-data';
import { MemoryBackend } from '../stand-ins/memory-backend';
import { createMemoryServices } from '../stand-ins/memory-services';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { seedMemoryContent } from '../stand-ins/seed-memory-content';

const CODE_TOAST_DURATION_MS = 30_000;

function showCode(code: string): void {
  toast.info(`The demo sends no e-mail. Your code is ${code}`, {
    duration: CODE_TOAST_DURATION_MS,
  });
}

const backend = new MemoryBackend(randomUUID, createSampleCases(), SAMPLE_NOTICE);
seedMemoryContent(backend, simulateContent([...backend.cases.values()], new Date()));
backend.findOrCreateAccount(MODERATOR_EMAIL).user.isModerator = true;
const services = { ...createMemoryServices(backend, showCode), storage: createMemoryStorage() };

services.auth.onSessionChange(() => toast.dismiss());

registerRootComponent(createApp(require.context('../../apps/mobile/src/app'), services));
