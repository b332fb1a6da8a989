import { beforeEach, expect, test } from 'vitest';
import { startProviderServer } from '../support/provider-server';

let api;

beforeEach(async () => {
  api = await startProviderServer();
});

async function getSignedInUser(provider, claims) {
  return (await api.signInWithProvider(provider, claims)).body.user;
}

test.each([
  ['google', { email: 'Applicant@gmail.com' }],
  ['google', { email: 'applicant@example.com', hd: 'example.com' }],
  ['apple', { email: 'applicant@icloud.com' }],
  ['apple', { email: 'relay@privaterelay.appleid.com', email_verified: 'true' }],
])('%s joins the account with the address in %j', async (provider, claims) => {
  const { id } = await api.createUser(claims.email.toLowerCase());
  expect((await getSignedInUser(provider, claims)).id).toBe(id);
});

test.each([
  ['google', { email: 'applicant@example.com' }],
  ['google', { email: 'applicant@example.com', hd: 'example.com', email_verified: false }],
  ['apple', { email: 'applicant@gmail.com' }],
  ['apple', { email: 'applicant@not-icloud.com' }],
  ['apple', { email: 'applicant@icloud.com', email_verified: 'false' }],
])('%s creates a separate account with no address for %j', async (provider, claims) => {
  await api.createUser(claims.email);
  expect((await getSignedInUser(provider, claims)).email).toBeNull();
});

test.each([
  ['no address', undefined],
  ['another address', 'other@icloud.com'],
])('a later token with %s reaches the same account', async (_name, email) => {
  const user = await getSignedInUser('apple', { email: 'applicant@icloud.com' });
  expect(await getSignedInUser('apple', { email })).toEqual(user);
});

test('one subject at two providers is two identities', async () => {
  const { id } = await getSignedInUser('google', { sub: 'same' });
  expect((await getSignedInUser('apple', { sub: 'same' })).id).not.toBe(id);
});

test('concurrent first sign-ins create one account', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => getSignedInUser('google')));
  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
});
