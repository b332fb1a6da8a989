import { screen } from 'expo-router/testing-library';
import { buildCase } from '../support/case-builders';
import { addComment, createMemberDevice, createModeratorDevice } from './support/comments';
import {
  createBackend,
  enterText,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

const GRANTED_DATES = { visa_lodged: '2025-03-01', visa_granted: '2025-12-01' };

test('acceptance 7: an imported grant counts only after a moderator verifies it', async () => {
  const backend = createBackend([
    buildCase({ dates: GRANTED_DATES }),
    buildCase({ dates: GRANTED_DATES, source: 'imported' }),
  ]);
  await renderApp(await createModeratorDevice(backend), '/analytics');
  expect(await screen.findByLabelText('1 grant')).toBeOnTheScreen();
  await pressControl('Community', 'tab');
  await pressControl(/Unverified import/);
  await pressControl('Verify');
  await expectText(/^A moderator has verified it/);
  await pressControl('Back');
  await pressControl('Analytics', 'tab');
  expect(await screen.findByLabelText('2 grants')).toBeOnTheScreen();
});

test('acceptance 11: a third report hides a comment and puts it in the Moderation Queue', async () => {
  const record = buildCase();
  const backend = createBackend([record]);
  await addComment(backend, record, 'Visas for sale', 2);
  await renderApp(await createMemberDevice(backend), `/timeline/${record.id}`);
  await pressControl(/^Show actions/);
  await pressControl('Report');
  await pressControl('Spam or advertising', 'radio');
  await pressControl('Send report');
  await expectText('No comments yet');
  await screen.unmount();

  await renderApp(await createModeratorDevice(backend), '/settings');
  await pressControl('Moderation Queue');
  await expectText('Visas for sale');
  await expectText(/3 reports/);
});

test('the Moderation Queue is closed to other users', async () => {
  await renderApp(await createMemberDevice(createBackend()), '/moderation');
  await expectText('This is for moderators');
});

test("a moderator enters the department's published times", async () => {
  await renderApp(await createModeratorDevice(createBackend()), '/moderation/published-times');
  await pressControl(/^Direct Entry/);
  await enterText('Months for 50%', '12');
  await enterText('Months for 90%', '18,5');
  await enterText('Date published', '5/1/2026');
  await pressControl('Save');
  await expectText('Delete these times');
  await pressControl('Back');
  await expectText('12 and 18.5 months · 5 Jan 2026');
});
