import { focusManager } from '@tanstack/react-query';
import { AppStateProvider } from '@visa-timeline/mobile/src/state/app-state-provider';
import { useCaseList } from '@visa-timeline/mobile/src/state/case-queries';
import { QUERY_CACHE_KEY } from '@visa-timeline/mobile/src/state/query-persistence';
import { act, renderHook, screen, waitFor } from 'expo-router/testing-library';
import { buildCase, getDateDaysAgo } from '../support/case-builders';
import {
  copyWithChangedCache,
  createOwnerDevice,
  restartApp,
  setAirplaneMode,
  waitForStoredCache,
} from './support/offline';
import { expectText, pressControl, renderApp } from './support/render-app';

const HOUR_MS = 3_600_000;
const OTHER_CASE = buildCase({ labelNumber: 4821 });

function neverRespond() {
  return new Promise(() => undefined);
}

async function renderUntilCached(url, cachedText) {
  const owner = await createOwnerDevice({ visibility: 'private' }, [OTHER_CASE]);
  await renderApp(owner.device, url);
  await waitForStoredCache(owner.disk, cachedText);
  return owner;
}

function expectNoTraceOf({ values }, { id, ownerId }) {
  return waitFor(() => expect(JSON.stringify([...values])).not.toMatch(RegExp(`${id}|${ownerId}`)));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Community', '/community', '"cases"', /1 timeline/],
  ['Timeline Detail', `/timeline/${OTHER_CASE.id}`, '"milestones"', 'Applicant #4821'],
  ['Analytics', '/analytics', '"overview"', 'No movement recorded'],
])('%s shows its last data after an offline restart', async (_, url, cachedText, expectedText) => {
  const { device } = await renderUntilCached(url, cachedText);
  await setAirplaneMode(true);
  await restartApp(device, url);
  expect(await screen.findAllByText(/^You're offline. Showing data from \d/)).not.toHaveLength(0);
  await expectText(expectedText);
});

test('a slow read shows a skeleton, then the stored data with a banner', async () => {
  const { device, disk } = await renderUntilCached('/community', '"cases"');
  device.data.listCases = neverRespond;
  await restartApp(
    copyWithChangedCache(device, disk, ({ state }) => (state.dataUpdatedAt -= HOUR_MS)),
    '/community',
  );
  await screen.findByRole('progressbar');
  await expectText(/^This is taking a while/);
  await expectText(/1 timeline/);
});

test('data on screen stays there while it is refetched', async () => {
  const { device } = await renderUntilCached('/community', '"cases"');
  await restartApp(device, '/community');
  await expectText(/1 timeline/);
  const listCases = jest.spyOn(device.data, 'listCases').mockImplementation(neverRespond);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);
  await act(async () => focusManager.onFocus());
  await waitFor(() => expect(listCases).toHaveBeenCalled());
  expect(screen.getByText(/1 timeline/)).toBeOnTheScreen();
});

test.each([
  ['stays while its date is ahead', -5, 1],
  ['is withdrawn once its date has passed', 5, 0],
])('a cached estimate %s', async (_, daysAgo, expectedCount) => {
  const { device, disk } = await renderUntilCached('/', '"forecast"');
  const [p10, p50, p90] = [30, daysAgo, -30].map(getDateDaysAgo);
  await setAirplaneMode(true);
  await restartApp(
    copyWithChangedCache(device, disk, ({ state }) => {
      if (state.data?.backlog) state.data.forecast = { p10, p50, p90 };
    }),
  );
  await expectText(/^Likely |^Not enough data/);
  expect(screen.queryAllByText(/^Around /)).toHaveLength(expectedCount);
});

test('a 403 removes the timeline from the stored cache', async () => {
  const { backend, device, disk } = await renderUntilCached('/community', 'Applicant #4821');
  await restartApp(device, `/timeline/${OTHER_CASE.id}`);
  await waitForStoredCache(disk, '"milestones"');
  backend.cases.set(OTHER_CASE.id, { ...OTHER_CASE, visibility: 'private' });
  await restartApp(device, `/timeline/${OTHER_CASE.id}`);
  await expectText("You can't view this timeline");
  await waitFor(() =>
    expect(disk.values.get(QUERY_CACHE_KEY)).not.toMatch(/Applicant #4821|"comments"/),
  );
});

test('a pull on a list of 8 pages requests only the first 5', async () => {
  const { device } = await createOwnerDevice(
    {},
    Array.from({ length: 170 }, () => buildCase()),
  );
  const { result } = await renderHook(() => useCaseList({}), {
    wrapper: ({ children }) => <AppStateProvider services={device}>{children}</AppStateProvider>,
  });
  for (let pageCount = 1; pageCount <= 8; pageCount++) {
    if (pageCount > 1) await act(async () => result.current.loadNextPage());
    await waitFor(() => expect(result.current.data?.items).toHaveLength(pageCount * 20));
  }
  const listCases = jest.spyOn(device.data, 'listCases');
  await act(() => result.current.refresh());
  expect(listCases).toHaveBeenCalledTimes(5);
});

test('signing out removes the account from storage', async () => {
  const { disk, record } = await renderUntilCached('/', '"forecast"');
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  await expectNoTraceOf(disk, record);
});

test('a start after an interrupted sign-out removes the account from storage', async () => {
  const { device, disk, record } = await renderUntilCached('/', '"forecast"');
  await screen.unmount();
  await device.auth.signOut();
  expect(disk.values.get(QUERY_CACHE_KEY)).toContain(record.id);
  await renderApp(device);
  await expectNoTraceOf(disk, record);
});
