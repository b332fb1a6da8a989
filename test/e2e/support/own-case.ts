import { getOwnerEmail } from '../../../dev/sample-accounts';
import { seedCases } from '../../../dev/seed-database';
import { buildCase } from '../../support/case-builders';
import { expectText, openApp, signIn } from './actions';

/** Opens My Timeline, signed in as the owner of `buildCase(fields)`. */
export async function openOwnCase(page, backend, { isModerator = false, ...fields } = {}) {
  const record = buildCase(fields);
  await seedCases(backend.db, [record]);
  await backend.db
    .updateTable('users')
    .set({ isModerator })
    .where('id', '=', record.ownerId)
    .execute();
  await openApp(page);
  await signIn(page, backend, getOwnerEmail(record));
  await expectText(page, 'All changes synced');
  return record;
}
