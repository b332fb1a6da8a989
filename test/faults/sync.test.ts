import { beforeEach, describe, expect, test } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { BACKENDS } from '../contract/backends';
import { buildCase, buildMilestone, DEFAULT_DETAILS } from '../support/case-builders';
import { startSyncDevice } from './support/sync-device';

function buildPut(stage, date = '2025-04-01') {
  return { put: [buildMilestone(stage, date)] };
}

function listStages({ milestones }) {
  return milestones.map(({ stage }) => stage);
}

describe.each(BACKENDS)('sync $name', ({ startBackend }) => {
  const record = buildCase({ nickname: 'Wombat' });
  const otherRecord = buildCase();
  let backend, data, phone, laptop;

  beforeEach(async () => {
    backend = await startBackend([record, otherRecord]);
    ({ data } = await backend.connectDevice(getOwnerEmail(record)));
    phone = await startSyncDevice(data, record.ownerId);
    laptop = await startSyncDevice(data, record.ownerId);
    phone.network = 'offline';
  });

  test("an offline milestone survives a restart and merges with another device's", async () => {
    await phone.saveChange(buildPut('health_checks'));
    await phone.restart();
    await laptop.saveChange(buildPut('biometrics'));
    await phone.reconnect();
    expect(listStages(phone.record.confirmed)).toEqual([
      'visa_lodged',
      'health_checks',
      'biometrics',
    ]);
  });

  test('an edit whose response is lost is applied once', async () => {
    phone.network = 'losing-responses';
    await phone.saveChange(buildPut('biometrics'));
    await phone.reconnect();
    expect(phone.record).toMatchObject({ pending: [], refused: [], confirmed: { revision: 2 } });
  });

  test("one account's unsent edits are neither shown nor sent under the next", async () => {
    await phone.saveChange(buildPut('biometrics'));
    phone.caseSync.stop();
    const next = await backend.connectDevice(getOwnerEmail(otherRecord));
    const { record: shown } = await startSyncDevice(next.data, otherRecord.ownerId, phone.disk);
    expect(shown).toMatchObject({ pending: [], confirmed: { id: otherRecord.id, revision: 1 } });
    expect((await data.getOwnCase()).revision).toBe(1);
  });

  test("edits that go out under another account's session stay pending", async () => {
    await phone.saveChange(buildPut('biometrics'));
    const other = await backend.connectDevice(getOwnerEmail(otherRecord));
    const tab = await startSyncDevice(other.data, record.ownerId, phone.disk);
    expect(tab.syncError.detail.code).toBe('user_mismatch');
    expect(tab.record.pending).toHaveLength(1);
  });

  test("an older change to Public does not undo another device's Private", async () => {
    await laptop.saveChange({ details: { visibility: 'private' } });
    await phone.saveChange({ details: { visibility: 'public' } });
    await phone.reconnect();
    expect(phone.record).toMatchObject({
      confirmed: { visibility: 'private' },
      refused: [{ error: { code: 'visibility_conflict' } }],
    });
  });

  test('an offline milestone and a later widening both apply', async () => {
    await laptop.saveChange({ details: { visibility: 'private' } });
    await phone.reconnect();
    phone.network = 'offline';
    await phone.saveChange(buildPut('biometrics'));
    await phone.saveChange({ details: { visibility: 'anonymous' } });
    await phone.reconnect();
    expect(await data.getOwnCase()).toMatchObject({
      visibility: 'anonymous',
      currentStage: 'biometrics',
    });
  });

  test('a Save whose date is refused still turns the case Private', async () => {
    await laptop.saveChange(buildPut('nomination_approved', '2025-02-01'));
    await phone.saveChange({
      ...buildPut('nomination_lodged', '2025-02-10'),
      details: { visibility: 'private' },
    });
    await phone.reconnect();
    expect(phone.record).toMatchObject({
      confirmed: { visibility: 'private', nominationLodgedAt: null },
      refused: [{ error: { code: 'milestone_order' } }],
    });
  });

  test('a refusal whose response is lost still names both dates', async () => {
    await laptop.saveChange(buildPut('nomination_approved', '2025-02-01'));
    phone.network = 'losing-responses';
    await phone.saveChange(buildPut('nomination_lodged', '2025-02-10'));
    await phone.reconnect();
    expect(phone.record.refused[0].error.message).toMatch(/1 Feb 2025.*10 Feb 2025/);
  });

  test('a rejected request refuses only the edit that caused it', async () => {
    await phone.saveChange(buildPut('health_checks'));
    await phone.saveChange({ details: { state: 'VIC' }, unknownField: true });
    await phone.saveChange(buildPut('biometrics'));
    await phone.reconnect();
    expect(phone.record).toMatchObject({
      confirmed: { revision: 3, state: 'NSW' },
      pending: [],
      refused: [{ edit: { details: { state: 'VIC' } } }],
    });
  });

  test('a rejected edit still turns the case Private', async () => {
    await laptop.saveChange({ details: { visibility: 'private' }, unknownField: true });
    expect((await data.getOwnCase()).visibility).toBe('private');
  });

  test('a queue longer than one request is sent in full', async () => {
    for (let count = 0; count < 60; count++) await phone.saveChange({});
    await phone.reconnect();
    expect(phone.record).toMatchObject({ pending: [], confirmed: { revision: 61 } });
  });

  test('an edit to a case that another device deleted is shown as refused', async () => {
    await phone.saveChange(buildPut('biometrics'));
    await laptop.caseSync.deleteCase(record.id);
    await phone.reconnect();
    expect(phone.record).toMatchObject({
      confirmed: null,
      refused: [{ error: { code: 'case_deleted' } }],
    });
  });

  test('a deletion without a connection fails and keeps the pending edits', async () => {
    await phone.saveChange(buildPut('biometrics'));
    await expect(phone.caseSync.deleteCase(record.id)).rejects.toThrow("Can't reach the server");
    expect(phone.record.pending).toHaveLength(1);
  });

  test("deleting an unsent second case leaves the account's case", async () => {
    await laptop.caseSync.deleteCase(record.id);
    await phone.reconnect();
    phone.network = 'offline';
    await laptop.saveChange({ create: true, details: DEFAULT_DETAILS });
    await phone.saveChange({ create: true, details: DEFAULT_DETAILS });
    phone.network = 'online';
    await phone.caseSync.deleteCase(phone.record.pending[0].caseId);
    expect(phone.record).toMatchObject({ confirmed: laptop.record.confirmed, refused: [] });
  });
});
