import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createPersistOptions } from './query-persistence';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

async function saveAndRestore(queryClient) {
  let storedText = null;
  const options = createPersistOptions({
    get: async () => storedText,
    update: async (_, transform) => (storedText = transform(storedText)),
  });
  await persistQueryClientSave({ ...options, queryClient });
  const restored = new QueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restored });
  return { restored, storedText };
}

test('a list of 1,000 items is stored as its first 100', async () => {
  const queryClient = new QueryClient();
  const pages = range(50).map(() => ({ items: range(20) }));
  queryClient.setQueryData(['list'], { pages, pageParams: range(50) });
  const { restored } = await saveAndRestore(queryClient);
  expect(restored.getQueryData(['list'])).toEqual({
    pages: pages.slice(0, 5),
    pageParams: range(5),
  });
});

test("the oldest responses are dropped to fit Android's row limit", async () => {
  const queryClient = new QueryClient();
  for (const index of range(100)) {
    queryClient.setQueryData([index], '签'.repeat(20_000), { updatedAt: index + 1 });
  }
  const { restored, storedText } = await saveAndRestore(queryClient);
  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(restored.getQueryData([99])).toBeDefined();
});

test('a failed refetch stores the data without the error', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['overview'], 'figures');
  await queryClient.prefetchQuery({
    queryKey: ['overview'],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  const { restored } = await saveAndRestore(queryClient);
  expect(restored.getQueryState(['overview'])).toMatchObject({ data: 'figures', error: null });
});
