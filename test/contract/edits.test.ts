import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { buildCase, buildCreateEdit, buildEdit, buildMilestone } from '../support/case-builders';
import { BACKENDS } from './backends';

describe.each(BACKENDS)('edits $name', ({ startBackend }) => {
  const record = buildCase();
  const otherRecord = buildCase();
  const [lodgement] = record.milestones;
  let data;

  beforeEach(async () => {
    const backend = await startBackend([record, otherRecord]);
    ({ data } = await backend.connectDevice(getOwnerEmail(record)));
  });

  function sendEdits(edits, caseId = record.id) {
    return data.sendEdits(caseId, { userId: record.ownerId, edits });
  }

  function listErrorCodes({ outcomes }) {
    return outcomes.map(({ error }) => error?.code ?? null);
  }

  test('an edit updates the derived fields', async () => {
    await sendEdits([buildEdit({ put: [buildMilestone('visa_granted', '2025-12-01')] })]);
    expect(await data.getOwnCase()).toMatchObject({
      revision: 2,
      grantedAt: '2025-12-01',
      currentStage: 'visa_granted',
    });
  });

  test('a repeated edit is applied once', async () => {
    const edit = buildEdit({ put: [buildMilestone('biometrics', '2025-04-01')] });
    await sendEdits([edit, edit]);
    const response = await sendEdits([edit]);
    expect(response).toMatchObject({
      outcomes: [{ id: edit.id, status: 'applied' }],
      case: { revision: 2 },
    });
  });

  test('a refused edit does not block the next one', async () => {
    const response = await sendEdits([
      buildEdit({ put: [buildMilestone('biometrics', '2025-02-30')] }),
      buildEdit({ details: { state: 'VIC' } }),
    ]);
    expect(listErrorCodes(response)).toEqual(['invalid_date', null]);
  });

  test('a second create is refused', async () => {
    const response = await sendEdits([buildCreateEdit()], randomUUID());
    expect(listErrorCodes(response)).toEqual(['case_exists']);
    expect(response.case.id).toBe(record.id);
  });

  test('a deleted milestone id cannot return', async () => {
    await sendEdits([buildEdit({ remove: [lodgement.id] })]);
    const response = await sendEdits([
      buildEdit({ put: [buildMilestone('visa_lodged', '2025-03-02', { id: lodgement.id })] }),
    ]);
    expect(listErrorCodes(response)).toEqual(['milestone_deleted']);
  });

  test('a deleted case id cannot return', async () => {
    await data.deleteCase(record.id);
    expect(await sendEdits([buildCreateEdit()])).toMatchObject({
      case: null,
      outcomes: [{ error: { code: 'case_deleted' } }],
    });
  });

  test('a new case can replace a deleted one', async () => {
    await data.deleteCase(record.id);
    const response = await sendEdits([buildCreateEdit()], randomUUID());
    expect(response.case.label).toMatch(/^Applicant #\d{4}$/);
  });

  test("another account's case cannot be edited", async () => {
    await expect(sendEdits([buildEdit()], otherRecord.id)).rejects.toMatchObject({ status: 403 });
  });

  test("another account's case cannot be deleted", async () => {
    await expect(data.deleteCase(otherRecord.id)).rejects.toMatchObject({ status: 403 });
  });

  test('edits authored by another account are rejected', async () => {
    const request = { userId: otherRecord.ownerId, edits: [buildEdit()] };
    await expect(data.sendEdits(record.id, request)).rejects.toMatchObject({ status: 409 });
  });

  test("the case's own id in `remove` does not block later edits", async () => {
    await sendEdits([buildEdit({ remove: [record.id] })]);
    const response = await sendEdits([buildEdit({ details: { visibility: 'private' } })]);
    expect(response.case.visibility).toBe('private');
  });

  test('a milestone can be sent back with its read-only fields', async () => {
    const { milestones } = await data.getOwnCase();
    const response = await sendEdits([
      buildEdit({ put: [{ ...milestones[0], date: '2025-03-02' }] }),
    ]);
    expect(response.case.visaLodgedAt).toBe('2025-03-02');
  });
});
