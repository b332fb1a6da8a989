import { drawLabelNumber } from '../case/label-numbers';
import { formatCaseLabel } from '../case/labels';
import type { CommentAlias, CommentSource, NameKey, NamingCase } from './types';

export interface ShownName {
  text: string;
  key: NameKey;
}

/** Returns the nickname if other users can see it now. */
export function getShownNickname(
  record: Pick<NamingCase, 'visibility' | 'nickname' | 'isTextHidden'> | null,
): string | null {
  return record?.visibility === 'public' && !record.isTextHidden ? record.nickname : null;
}

function findNicknameName(record: NamingCase | null): ShownName | null {
  const nickname = getShownNickname(record);
  if (!record || nickname === null) return null;
  return { text: nickname, key: { nameCaseId: record.id, nameLabel: null } };
}

function createLabelName(caseId: string, label: string): ShownName {
  return { text: label, key: { nameCaseId: caseId, nameLabel: label } };
}

export function getCaseName(record: NamingCase): ShownName {
  return (
    findNicknameName(record) ?? createLabelName(record.id, formatCaseLabel(record.labelNumber))
  );
}

export function getAuthorName(comment: CommentSource): ShownName {
  if (comment.authorId === comment.thread.ownerId) return getCaseName(comment.thread);
  return (
    findNicknameName(comment.publicCase) ??
    createLabelName(comment.caseId, `Commenter #${comment.labelNumber}`)
  );
}

export function isSameName(left: NameKey, right: NameKey): boolean {
  return left.nameCaseId === right.nameCaseId && left.nameLabel === right.nameLabel;
}

/** Returns the alias for a new comment: one of `threadAliases`, or one with an unused label. */
export function selectAlias(
  threadAliases: readonly CommentAlias[],
  {
    caseId,
    authorId,
    authorCase,
  }: { caseId: string; authorId: string; authorCase: NamingCase | null },
  { createId, getRandomFraction }: { createId: () => string; getRandomFraction: () => number },
): CommentAlias {
  const publicCaseId = findNicknameName(authorCase)?.key.nameCaseId ?? null;
  const existing = threadAliases.find(
    (alias) => alias.authorId === authorId && alias.publicCaseId === publicCaseId,
  );
  if (existing) return existing;

  const usedNumbers = new Set(threadAliases.map((alias) => alias.labelNumber));
  let labelNumber: number;
  do labelNumber = drawLabelNumber(usedNumbers.size + 1, getRandomFraction);
  while (usedNumbers.has(labelNumber));
  return { id: createId(), caseId, authorId, publicCaseId, labelNumber };
}
