import { expect, test } from 'vitest';
import { applyEdit } from './apply-edit';

const CONTEXT = {
  caseId: 'case-1',
  deletedIds: new Set(),
  today: '2027-01-08',
  now: '2027-01-08T00:00:00.000Z',
};
const DETAILS = { stream: 'DE', occupationCode: '261313', state: 'NSW', visibility: 'anonymous' };

/** Creates a case on device A, applies `edits` to it, and returns the last result. */
function applyEdits(...edits) {
  return [{ create: true, details: DETAILS }, ...edits].reduce(
    (result, edit) => applyEdit(result.case, { deviceId: 'A', baseRevision: 1, ...edit }, CONTEXT),
    { case: null },
  );
}

function putNote(note) {
  return { put: [{ id: 'milestone-1', stage: 'visa_lodged', date: '2026-01-01', note }] };
}

test('a note is measured in code points after trimming', () => {
  expect(applyEdits(putNote(` ${'🎉'.repeat(280)} `)).case.milestones[0].note).toBe(
    '🎉'.repeat(280),
  );
});

test('a note of 281 code points is refused', () => {
  expect(applyEdits(putNote('a'.repeat(281))).error.field).toBe('note');
});

test('a refused edit changes no other field', () => {
  expect(applyEdits({ ...putNote('a'.repeat(281)), details: { state: 'VIC' } }).case.state).toBe(
    'NSW',
  );
});

test('a refused edit still narrows visibility', () => {
  expect(
    applyEdits({ ...putNote('a'.repeat(281)), details: { visibility: 'private' } }).case.visibility,
  ).toBe('private');
});

test('a public case needs a nickname', () => {
  expect(applyEdits({ details: { visibility: 'public', nickname: ' ' } }).error.code).toBe(
    'missing_nickname',
  );
});

test("a device's own narrowing does not block its later widening", () => {
  expect(
    applyEdits({ details: { visibility: 'private' } }, { details: { visibility: 'anonymous' } })
      .error,
  ).toBeNull();
});

test("a device's own write does not mask another device's earlier write", () => {
  const { error } = applyEdits(
    { deviceId: 'B', details: { visibility: 'private' } },
    { details: { visibility: 'private' } },
    { details: { visibility: 'anonymous' } },
  );
  expect(error.code).toBe('visibility_conflict');
});

test("a refused edit that restates Private blocks another device's older widening", () => {
  const { error } = applyEdits(
    { details: { visibility: 'private' } },
    { ...putNote('a'.repeat(281)), deviceId: 'B', details: { visibility: 'private' } },
    { baseRevision: 2, details: { visibility: 'anonymous' } },
  );
  expect(error.code).toBe('visibility_conflict');
});
