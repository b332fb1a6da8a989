import { countDaysBetween } from '@visa-timeline/core/dates/calendar-date';
import { screen, waitFor } from 'expo-router/testing-library';
import { getDateDaysAgo } from '../support/case-builders';
import { addMilestone, renderOwnCase } from './support/my-case';
import {
  createBackend,
  createDevice,
  enterText,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

async function renderFilledCaseDetails() {
  await renderApp(await createDevice(createBackend(), 'applicant@example.com'));
  await pressControl('Add my case');
  await pressControl('Direct Entry', 'radio');
  await pressControl(/^Occupation/);
  await enterText('Search by title or ANZSCO code', 'sous chef');
  await pressControl(/351311/);
  await pressControl('NSW', 'radio');
  await enterText('Visa lodged', '1/3/25');
}

test('acceptance 2: a saved case shows its visa lodgement and the days since', async () => {
  await renderFilledCaseDetails();
  await pressControl(/^Private/, 'radio');
  await pressControl('Save');
  const expectedDays = countDaysBetween('2025-03-01', getDateDaysAgo(0)).toLocaleString('en-AU');
  expect(await screen.findByTestId('days-waited')).toHaveTextContent(
    `${expectedDays}days since visa lodgement`,
  );
  expect(screen.getByRole('button', { name: /^Visa lodged.*1 Mar 2025/ })).toBeOnTheScreen();
});

test('visibility has no default', async () => {
  await renderFilledCaseDetails();
  await pressControl('Save');
  await expectText('Choose who can see your timeline.');
});

test('acceptance 3: a nomination lodged after its approval is rejected', async () => {
  const { record, backend } = await renderOwnCase({ dates: { nomination_approved: '2025-02-10' } });
  await addMilestone('Nomination lodged', '2025-03-01');
  await expectText(
    "Nomination approved (10 Feb 2025) can't be before Nomination lodged (1 Mar 2025).",
  );
  expect(backend.cases.get(record.id)).toEqual(record);
});

test('a milestone shows the days since the previous one and the days in its stage', async () => {
  await renderOwnCase({
    dates: {
      nomination_lodged: '2026-04-09',
      visa_lodged: '2026-04-14',
      health_checks: '2026-05-02',
    },
  });
  await expectText('5 days later · 18 days in this stage');
});

test('a case without milestones shows the empty state', async () => {
  await renderOwnCase({ dates: {} });
  await expectText('Add your first milestone');
});

test('a skills assessment after visa lodgement saves with a hint', async () => {
  await renderOwnCase();
  await addMilestone('Skills assessment', '5/3/25');
  await expectText(/All changes synced/);
  await expectText(/^Check this date/);
});

test('leaving the editor with unsaved input asks first', async () => {
  await renderOwnCase();
  await pressControl('Add milestone');
  await enterText('Note (optional)', 'Unsaved');
  await pressControl('Back');
  await expectText('Discard your changes?');
});

test('deleting the case asks first', async () => {
  const { backend } = await renderOwnCase();
  await pressControl('Edit case details');
  await pressControl('Delete case');
  expect(backend.cases.size).toBe(1);
  await pressControl('Delete');
  await expectText('Start your timeline');
  expect(backend.cases.size).toBe(0);
});

test('a refused case can be replaced by a new application', async () => {
  const { backend } = await renderOwnCase({
    dates: { visa_lodged: '2025-03-01', refused: '2026-01-10' },
  });
  await pressControl('Start a new application');
  await expectText('Export my data first');
  await pressControl('Replace this timeline');
  await expectText('Case Details');
  expect(backend.cases.size).toBe(0);
});

test('Settings changes the visibility', async () => {
  const { record, backend } = await renderOwnCase({}, '/settings');
  await pressControl(/^Visibility/);
  await pressControl(/^Private/, 'radio');
  await pressControl('Save');
  await waitFor(() => expect(backend.cases.get(record.id).visibility).toBe('private'));
});

test('the Anonymous preview omits notes', async () => {
  await renderOwnCase({ note: 'Lodged by my agent', labelNumber: 4821 }, '/visibility');
  await pressControl('Preview');
  await expectText('Applicant #4821');
  expect(screen.queryByText('Lodged by my agent')).toBeNull();
});
