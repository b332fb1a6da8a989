import { addDays } from '@visa-timeline/core/dates/calendar-date';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createSampleCases } from '../../dev/sample-data';
import { buildCase, getDateDaysAgo } from '../support/case-builders';
import { renderOwnCase } from './support/my-case';
import {
  createBackend,
  createDevice,
  enterText,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

async function renderAnalytics(backend, tab) {
  await renderApp(await createDevice(backend), '/analytics');
  await pressControl(tab, 'tab');
}

function buildGrantedCase(lodgedAt, waitDays) {
  return buildCase({ dates: { visa_lodged: lodgedAt, visa_granted: addDays(lodgedAt, waitDays) } });
}

test('acceptance 6: Place In Line shows the nearest-rank percentiles', async () => {
  const cohort = Array.from({ length: 20 }, (_, index) =>
    buildGrantedCase('2025-03-01', 100 + 10 * index),
  );
  await renderOwnCase({}, '/analytics', cohort);
  await pressControl('Place In Line', 'tab');
  await expectText('P50 · 190');
  await expectText('P75 · 240');
  await expectText('P90 · 270');
});

test('acceptance 8: Active users only removes a case idle for 120 days', async () => {
  const idleCase = buildCase({ lastUpdatedAt: `${getDateDaysAgo(120)}T00:00:00.000Z` });
  await renderAnalytics(createBackend([idleCase, buildCase()]), 'Place In Line');
  await expectText('2 waiting in this stream');
  await pressControl('Active users only', 'switch');
  await expectText('1 waiting in this stream');
});

test('acceptance 9: a status in the Backlog popup lists its timelines', async () => {
  const dates = { visa_lodged: '2025-03-01', biometrics: '2025-04-01' };
  const records = [...Array.from({ length: 4 }, () => buildCase({ dates })), buildCase()];
  await renderAnalytics(createBackend(records), 'Place In Line');
  await pressControl('All open cases: 5 waiting');
  await pressControl('Biometrics: 4');
  await expectText(/^4 timelines/);
  expect(await screen.findAllByTestId('case-card')).toHaveLength(4);
});

test('acceptance 10: the 7-day Movement view counts the grants of the last 7 days', async () => {
  const records = [0, 3, 6, 7].map((daysAgo) =>
    buildGrantedCase(getDateDaysAgo(daysAgo + 300), 300),
  );
  await renderAnalytics(createBackend(records), 'Overview');
  await pressControl('7 days', 'tab');
  expect(await screen.findByLabelText('3 grants')).toBeOnTheScreen();
});

test('a window without grants reads "No movement recorded"', async () => {
  await renderAnalytics(createBackend([buildCase()]), 'Overview');
  await expectText('No movement recorded');
});

test('the chip on My Timeline leads to Place In Line', async () => {
  await renderOwnCase();
  await pressControl(/^Not enough data for an estimate/);
  await expectText('Not enough data');
});

test('a granted case gets a summary of its wait', async () => {
  await renderOwnCase(
    { dates: { visa_lodged: '2025-03-01', visa_granted: '2025-12-01' } },
    '/analytics',
  );
  await pressControl('Place In Line', 'tab');
  await expectText('Granted after 275 days');
});

test('a visitor gets a forecast for the date that they enter', async () => {
  await renderAnalytics(createBackend(createSampleCases()), 'Place In Line');
  await enterText('Visa lodged', getDateDaysAgo(200));
  await expectText(/^Around /);
});

test("an empty community shows the department's published times", async () => {
  const backend = createBackend();
  backend.publishedTimes.set('DE', {
    stream: 'DE',
    p50Months: 12,
    p90Months: 18,
    publishedAt: '2026-12-01',
    url: 'https://immi.homeaffairs.gov.au/',
  });
  await renderAnalytics(backend, 'Place In Line');
  await expectText('50% in 12 months');
});

test('the figures stay on screen while Active users only loads', async () => {
  const device = await createDevice(createBackend([buildCase()]));
  await renderApp(device, '/analytics?tab=place-in-line');
  await expectText('1 waiting in this stream');
  jest.spyOn(device.data, 'getPlaceInLine').mockReturnValue(new Promise(() => undefined));
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('switch', { name: 'Active users only' }));
  expect(screen.getByText('1 waiting in this stream')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.queryByText('1 waiting in this stream')).toBeNull();
  jest.useRealTimers();
});

test('a count of zero leads to no list', async () => {
  await renderOwnCase({}, '/analytics?tab=place-in-line');
  const name = 'Lodged before you, still waiting: 0';
  expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name })).toBeNull();
});

test('the only case in a community is not told that nobody is ahead', async () => {
  await renderOwnCase();
  expect(await screen.findByRole('button', { name: /^Not enough data/ })).toHaveTextContent(
    /See the official times$/,
  );
});
