import { screen } from 'expo-router/testing-library';
import { buildCase } from '../support/case-builders';
import { renderOwnCase } from './support/my-case';
import {
  createBackend,
  createDevice,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

const GRANTED_DATES = { visa_lodged: '2025-03-01', visa_granted: '2025-12-01' };

async function renderCommunity(records, initialUrl = '/community') {
  await renderApp(await createDevice(createBackend(records), 'other@example.com'), initialUrl);
}

test('acceptance 4: a private case is neither listed nor counted', async () => {
  await renderCommunity([
    buildCase({ dates: GRANTED_DATES }),
    buildCase({ dates: GRANTED_DATES, occupationCode: '351311', visibility: 'private' }),
  ]);
  await expectText('1 timeline · Recently updated');
  expect(screen.queryByText('Chef')).toBeNull();
  await pressControl('Analytics', 'tab');
  expect(await screen.findByLabelText('1 grant')).toBeOnTheScreen();
});

test('acceptance 5: an anonymous case shows its label and not its nickname', async () => {
  await renderCommunity([buildCase({ nickname: 'saltbush', labelNumber: 4821 })]);
  await pressControl(/Applicant #4821/);
  await expectText('1 Mar 2025');
  await expectText('Applicant #4821');
  expect(screen.queryByText('saltbush')).toBeNull();
});

test('the filter sheet narrows the list', async () => {
  await renderCommunity([buildCase({ state: 'VIC' }), buildCase({ state: 'NSW' })]);
  await pressControl('Filters');
  await pressControl('VIC', 'radio');
  await pressControl('Show timelines');
  await expectText('1 timeline · Recently updated');
});

test('a filter that matches nothing says so', async () => {
  await renderCommunity([buildCase()], '/timelines?stream=LA');
  await expectText('No timelines match; loosen a filter.');
});

test('Similar to mine says when it drops the occupation', async () => {
  await renderOwnCase({}, '/community', [buildCase({ occupationCode: '351311' })]);
  await expectText('2 timelines · Recently updated');
  await pressControl('Similar to mine', 'checkbox');
  await expectText(/this shows the whole stream/);
  await expectText('1 timeline · Nearest lodgement first');
});

test("a private case's link says that it cannot be viewed", async () => {
  const record = buildCase({ visibility: 'private' });
  await renderCommunity([record], `/timeline/${record.id}`);
  await expectText("You can't view this timeline");
});

test('Timeline Detail compares days from lodgement with the own case', async () => {
  const other = buildCase({ dates: { visa_lodged: '2025-06-01', health_checks: '2025-06-11' } });
  await renderOwnCase(
    { dates: { visa_lodged: '2025-03-01', health_checks: '2025-03-19' } },
    `/timeline/${other.id}`,
    [other],
  );
  expect(await screen.findByLabelText('Health checks: Theirs 10, Yours 18')).toBeOnTheScreen();
});

test('an empty filtered list leads to all timelines', async () => {
  await renderCommunity([buildCase()], '/timelines?state=TAS');
  await pressControl('See all timelines');
  await expectText('1 timeline · Recently updated');
});
