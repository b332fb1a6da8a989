import { onlineManager } from '@tanstack/react-query';
import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { buildCase } from '../support/case-builders';
import { addComment, createMemberDevice } from './support/comments';
import { renderOwnCase } from './support/my-case';
import {
  createBackend,
  createDevice,
  enterText,
  expectText,
  pressControl,
  renderApp,
} from './support/render-app';

const HIDDEN_TEXT_FIELDS = { visibility: 'public', nickname: 'saltbush', isTextHidden: true };

const record = buildCase();
const THREAD_URL = `/timeline/${record.id}`;
let backend;
let device;

beforeEach(async () => {
  onlineManager.setOnline(true);
  backend = createBackend([record]);
  device = await createMemberDevice(backend);
});

async function postComment(body) {
  await enterText('Add a comment', body);
  await pressControl('Post');
}

test('the first comment is posted after accepting the community rules', async () => {
  await renderApp(device, THREAD_URL);
  await postComment('Any news?');
  await pressControl('Accept and post');
  await expectText('1 comment');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a retry after a lost response posts once', async () => {
  await device.data.acceptRules();
  const { postComment: sendComment } = device.data;
  device.data.postComment = async (...args) => {
    device.data.postComment = sendComment;
    await sendComment(...args);
    throw new NetworkError();
  };
  await renderApp(device, THREAD_URL);
  await postComment('Any news?');
  await expectText(/^Can't reach the server/);
  await pressControl('Post');
  await expectText('1 comment');
});

test('posting is blocked offline', async () => {
  await renderApp(device, THREAD_URL);
  await enterText('Add a comment', 'Any news?');
  await act(() => onlineManager.setOnline(false));
  await expectText(/Posting needs a connection/);
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('a draft survives a restart', async () => {
  await renderApp(device, THREAD_URL);
  await enterText('Add a comment', 'Any news?');
  await screen.unmount();
  await renderApp(device, THREAD_URL);
  expect(await screen.findByDisplayValue('Any news?')).toBeOnTheScreen();
});

test('an author deletes their comment', async () => {
  await device.data.acceptRules();
  await renderApp(device, THREAD_URL);
  await postComment('Any news?');
  await pressControl(/^Show actions/);
  await pressControl('Delete');
  await pressControl('Delete comment');
  await expectText('No comments yet');
});

test('a block is undone in Settings', async () => {
  await addComment(backend, record, 'Any news?');
  await renderApp(device, THREAD_URL);
  await pressControl(/^Show actions/);
  await pressControl('Block');
  await pressControl('Block this person');
  await expectText('No comments yet');
  await pressControl('Back');
  await pressControl('Settings', 'tab');
  await pressControl('Blocked people');
  await pressControl(/^Unblock: Commenter #/);
  await expectText("You haven't blocked anyone");
});

test('My Timeline counts a comment as new until it is read', async () => {
  await addComment(backend, record, 'Same dates here');
  await renderApp(await createDevice(backend, getOwnerEmail(record)));
  await pressControl(/1 new comment$/);
  await expectText('Same dates here');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /1 comment$/ })).toBeOnTheScreen();
});

test('an owner is told that their text is hidden', async () => {
  await renderOwnCase(HIDDEN_TEXT_FIELDS);
  await expectText(/^Your nickname and notes are hidden/);
});

test('My Timeline offers "This is mine" for a matching import', async () => {
  const imported = buildCase({ source: 'imported' });
  const owner = await renderOwnCase({}, '/', [imported]);
  await pressControl('This is mine');
  await pressControl('Ask for removal');
  await waitFor(() => expect(screen.queryByText('This is mine')).toBeNull());
  expect((await owner.device.data.getOwnImports()).claimedIds).toEqual([imported.id]);
});

test('"Not mine" dismisses a matching import', async () => {
  await renderOwnCase({}, '/', [buildCase({ source: 'imported' })]);
  await pressControl('Not mine');
  expect(screen.queryByText('This is mine')).toBeNull();
});

test('My Timeline does not report a hidden nickname as shared', async () => {
  await renderOwnCase({ ...HIDDEN_TEXT_FIELDS, labelNumber: 4821 });
  await expectText(/^Shared as Applicant #4821/);
});

test('the visibility preview omits a hidden nickname', async () => {
  await renderOwnCase({ ...HIDDEN_TEXT_FIELDS, labelNumber: 4821 }, '/visibility');
  await pressControl('Preview');
  await expectText('Applicant #4821');
});
