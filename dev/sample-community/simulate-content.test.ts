import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MODERATOR_EMAIL } from '../sample-accounts';
import { MemoryBackend } from '../stand-ins/memory-backend';
import { listImportSources } from '../stand-ins/memory-imports';
import { listQueue } from '../stand-ins/memory-queue';
import { seedMemoryContent } from '../stand-ins/seed-memory-content';
import { simulateCommunity } from './simulate-community';
import { simulateContent } from './simulate-content';

test('the sample content gives a moderator a report and an import to review', () => {
  const records = simulateCommunity({ caseCount: 100, today: '2026-06-01', seed: 1 });
  const backend = new MemoryBackend(randomUUID, records);
  seedMemoryContent(backend, simulateContent(records, new Date('2026-06-01')));
  const { user } = backend.findOrCreateAccount(MODERATOR_EMAIL);
  expect(listQueue(backend, user, {}).items).toMatchObject([{ kind: 'comment', reportCount: 1 }]);
  expect(listImportSources(backend)).toMatchObject([{ unverifiedCount: 6 }]);
});
