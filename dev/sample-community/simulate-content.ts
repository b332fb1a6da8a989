import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import type { NewComment } from '@visa-timeline/core/comments/types';
import { formatMonth } from '@visa-timeline/core/dates/format-date';
import { chunk } from 'es-toolkit/array/chunk';
import { orderBy } from 'es-toolkit/array/orderBy';
import { createRandom, type Random } from './random';

const SEED = 186;
const THREAD_COUNT = 12;
const IMPORTED_CASE_COUNT = 6;
const MS_PER_HOUR = 3_600_000;

export interface SampleContent {
  importedCases: CaseRecord[];
  /** Oldest first. */
  comments: NewComment[];
  reports: { commentId: string; reporterId: string; reason: string }[];
}

type OwnedCase = CaseRecord & { ownerId: string };

function describeLodgement({ milestones }: CaseRecord): string {
  const { visaLodgedAt, closedAt } = deriveProgress(milestones);
  if (!visaLodgedAt) return 'Not lodged yet. Thanks for sharing your dates.';
  const status = closedAt ? `It was decided in ${formatMonth(closedAt)}.` : 'No decision yet.';
  return `I lodged in ${formatMonth(visaLodgedAt)}. ${status}`;
}

/** Copies a user's case as a sheet would hold it, so that its owner is offered "This is mine". */
function copyAsImport(random: Random, record: CaseRecord, labelNumber: number): CaseRecord {
  return {
    ...record,
    id: random.drawUuid(),
    labelNumber,
    ownerId: null,
    source: 'imported',
    visibility: 'anonymous',
    nickname: null,
    milestones: record.milestones.map((milestone) => ({ ...milestone, note: null })),
  };
}

/** Puts comments on the cases that Community lists first, reports one, and adds a small import. */
export function simulateContent(records: readonly CaseRecord[], now: Date): SampleContent {
  const random = createRandom(SEED);
  const shared = records.filter(
    (record): record is OwnedCase => record.ownerId !== null && record.visibility !== 'private',
  );
  const ordered = orderBy(shared, ['lastUpdatedAt', 'id'], ['desc', 'desc']);
  const authorPairs = chunk(ordered.slice(THREAD_COUNT), 2);
  const content: SampleContent = { importedCases: [], comments: [], reports: [] };

  function addComment(
    thread: OwnedCase,
    author: OwnedCase,
    body: string,
    hoursAgo: number,
  ): string {
    const id = random.drawUuid();
    const createdAt = new Date(now.getTime() - hoursAgo * MS_PER_HOUR).toISOString();
    content.comments.push({ id, caseId: thread.id, authorId: author.ownerId, body, createdAt });
    return id;
  }

  for (const [index, thread] of ordered.slice(0, THREAD_COUNT).entries()) {
    const [first, second] = authorPairs[index] ?? [];
    if (!first || !second) break;
    addComment(thread, first, describeLodgement(first), 70);
    addComment(thread, thread, "Thanks. I'll keep these dates up to date.", 50);
    addComment(thread, second, describeLodgement(second), 20);
    if (index > 0) continue;
    const commentId = addComment(thread, second, 'Faster visas for a fee at example.com.', 2);
    content.reports.push({ commentId, reporterId: first.ownerId, reason: 'Spam or advertising' });
  }

  const firstFreeLabel = Math.max(...records.map(({ labelNumber }) => labelNumber)) + 1;
  content.importedCases = shared
    .slice(0, IMPORTED_CASE_COUNT)
    .map((record, index) => copyAsImport(random, record, firstFreeLabel + index));
  return content;
}
