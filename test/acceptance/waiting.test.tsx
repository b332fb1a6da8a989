import { formatDate } from '@visa-timeline/core/dates/format-date';
import { screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { getDateDaysAgo } from '../support/case-builders';
import { addMilestone, renderOwnCase } from './support/my-case';
import { enterText, expectText, pressControl, renderApp } from './support/render-app';

function getTimestampDaysAgo(dayCount) {
  return `${getDateDaysAgo(dayCount)}T12:00:00.000Z`;
}

async function getSharedText(fields) {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { record } = await renderOwnCase(fields);
  await expectText(/^Not enough data/);
  await pressControl('Share my timeline');
  return { record, text: share.mock.lastCall[0].message };
}

test('Still waiting updates the activity and nothing else', async () => {
  const { record, backend } = await renderOwnCase({ lastUpdatedAt: getTimestampDaysAgo(10) });
  await pressControl('Still waiting');
  await waitFor(() =>
    expect(backend.cases.get(record.id).lastUpdatedAt).not.toBe(record.lastUpdatedAt),
  );
  expect(backend.cases.get(record.id).milestones).toEqual(record.milestones);
});

test('"Any news?" is asked once after 30 idle days', async () => {
  const { device } = await renderOwnCase({ lastUpdatedAt: getTimestampDaysAgo(30) });
  await expectText('Any news?');
  await screen.unmount();
  await renderApp(device);
  await expectText(/^Not enough data/);
  expect(screen.queryByText('Any news?')).toBeNull();
});

test('an open request shows its usual reply date', async () => {
  await renderOwnCase({
    dates: { visa_lodged: '2025-03-01', further_info_requested: getDateDaysAgo(8) },
  });
  await expectText(`${formatDate(getDateDaysAgo(-20))} · in 20 days`);
});

test('the editor lists the likely next stage first', async () => {
  await renderOwnCase({}, '/milestone');
  expect((await screen.findAllByRole('radio'))[0]).toHaveTextContent('Health checks');
});

test('Undo restores a deleted milestone with its note', async () => {
  await renderOwnCase({ note: 'Lodged by my agent' });
  await pressControl(/^Visa lodged/);
  await pressControl('Delete milestone');
  await expectText('Add your first milestone');
  await pressControl('Undo');
  await expectText('Lodged by my agent');
});

test('a grant is celebrated', async () => {
  await renderOwnCase();
  await addMilestone('Visa granted', '1/12/25');
  await expectText('Congratulations');
});

test('shared text links to an anonymous case', async () => {
  const { record, text } = await getSharedText({});
  expect(text).toContain(`/timeline/${record.id}`);
});

test('shared text has no link to a private case', async () => {
  const { text } = await getSharedText({ visibility: 'private' });
  expect(text).toMatch(/Visa lodged: 1 Mar 2025$/);
});

test('a paste asks for a missing day', async () => {
  await renderOwnCase({}, '/case');
  await pressControl('Paste my timeline');
  await enterText('Your forum signature or note', 'Medicals August 2025');
  await enterText('Health checks', '12/8/25');
  await pressControl('Use this timeline');
  await pressControl('Save');
  expect(
    await screen.findByRole('button', { name: /^Health checks.*12 Aug 2025/ }),
  ).toBeOnTheScreen();
});

test('pasted text survives closing its sheet', async () => {
  await renderOwnCase({}, '/case');
  await pressControl('Paste my timeline');
  await enterText('Your forum signature or note', 'Medicals 12/8/25');
  await pressControl('Close');
  await pressControl('Paste my timeline');
  expect(await screen.findByDisplayValue('Medicals 12/8/25')).toBeOnTheScreen();
});

test('a refusal gets sympathy and no celebration', async () => {
  await renderOwnCase();
  await addMilestone('Refused', '1/12/25');
  await expectText(/^We're sorry/);
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

test('a past date to watch has no calendar button', async () => {
  await renderOwnCase({
    dates: { visa_lodged: '2025-03-01', further_info_requested: getDateDaysAgo(30) },
  });
  await expectText(/· 2 days ago$/);
  expect(screen.queryByRole('button', { name: /^Add to calendar/ })).toBeNull();
});
