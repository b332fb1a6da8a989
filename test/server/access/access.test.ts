import { ROUTES } from '@visa-timeline/server/routes';
import { describe, expect, test } from 'vitest';
import { createAccessFixture } from './access-fixture';
import { buildAccessTable, ROLES } from './access-table';

const CASE_STATES = [
  { visibility: 'private', isTextHidden: false },
  { visibility: 'anonymous', isTextHidden: false },
  { visibility: 'public', isTextHidden: false },
  { visibility: 'public', isTextHidden: true },
];

/** Lists the strings that no response of `route` to `role` may contain. */
function listSecrets(people, role, route, { visibility, isTextHidden }) {
  // The queue shows text that moderation has hidden, because a moderator must review it.
  const isOwnerTextShown =
    visibility === 'public' && (!isTextHidden || route === 'GET /v1/reports');
  return Object.values(people)
    .filter((person) => person !== people[role])
    .flatMap((person) => [
      person.id,
      person.email,
      person.displayName,
      ...(person === people.owner && isOwnerTextShown ? [] : [person.nickname, person.note]),
      ...(person.record.visibility === 'private' ? [person.record.id] : []),
    ]);
}

test('the table lists every route', () => {
  const listedRoutes = buildAccessTable({}).map(([route]) => route);
  expect(new Set(listedRoutes)).toEqual(
    new Set(ROUTES.map(({ method, url }) => `${method} ${url}`)),
  );
});

describe.each(CASE_STATES)('a $visibility case with isTextHidden $isTextHidden', (state) => {
  test.each(ROLES)('every route gives the %s its status and no secret', async (role) => {
    const fixture = await createAccessFixture(state);
    const { people, caseId, commentId, requestAs } = fixture;
    const table = buildAccessTable({ ...fixture, userId: people[role]?.id });

    for (const [route, statuses, { ifPrivate = statuses, params, body } = {}] of table) {
      const values = { id: caseId, commentId, stream: 'DE', occupation: 'all', ...params };
      const [method, path] = route.replace(/:(\w+)/g, (_, name) => values[name]).split(' ');
      const response = await requestAs(role, method, path, body);

      const expectedStatuses = state.visibility === 'private' ? ifPrivate : statuses;
      expect.soft(response.status, route).toBe(expectedStatuses[ROLES.indexOf(role)]);
      const responseText = JSON.stringify(response);
      const secrets = listSecrets(people, role, route, state);
      expect
        .soft(
          secrets.filter((secret) => responseText.includes(secret)),
          route,
        )
        .toEqual([]);
    }
  });
});
