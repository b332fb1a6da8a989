import { canViewCase } from '@visa-timeline/core/access/case-access';
import type { EditOutcome } from '@visa-timeline/core/api/edits';
import { createCaseUnavailableError } from '@visa-timeline/core/api/errors';
import type { PublishedTimes } from '@visa-timeline/core/api/published-times';
import type { User } from '@visa-timeline/core/api/users';
import { buildCaseIndex, type CaseIndex } from '@visa-timeline/core/case-index/case-index';
import type { Stream } from '@visa-timeline/core/case/enums';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import { getOwnerEmail } from '../sample-accounts';
import { MemoryCommunity } from './memory-community';

export interface MemoryAccount {
  user: User;
  sessions: Set<{ lastUsedAt: string }>;
  editedCaseIds: Set<string>;
  outcomes: EditOutcome[];
  deletedIds: Set<string>;
  /** The `isTextHidden` of the last deleted case, which the user's next case inherits. */
  wasTextHidden: boolean;
}

/** The collections of the stand-in backend. Several devices' services can share one. */
export class MemoryBackend {
  readonly accounts = new Map<string, MemoryAccount>();
  readonly cases = new Map<string, CaseRecord>();
  readonly community: MemoryCommunity = new MemoryCommunity(this);
  readonly publishedTimes = new Map<Stream, PublishedTimes>();

  constructor(
    readonly createId: () => string,
    records: readonly CaseRecord[] = [],
    readonly notice: string | null = null,
  ) {
    for (const record of records) {
      this.cases.set(record.id, record);
      if (record.ownerId)
        this.createAccount(getOwnerEmail(record), record.ownerId).editedCaseIds.add(record.id);
    }
  }

  findOrCreateAccount(email: string): MemoryAccount {
    const account = [...this.accounts.values()].find(({ user }) => user.email === email);
    return account ?? this.createAccount(email, this.createId());
  }

  findCaseByOwner(userId: string): CaseRecord | null {
    return [...this.cases.values()].find(({ ownerId }) => ownerId === userId) ?? null;
  }

  getViewableCase(caseId: string, viewer: User | null): CaseRecord {
    const record = this.cases.get(caseId);
    if (!record || !canViewCase(viewer, record)) throw createCaseUnavailableError();
    return record;
  }

  buildIndex(): CaseIndex {
    return buildCaseIndex([...this.cases.values()]);
  }

  private createAccount(email: string, id: string): MemoryAccount {
    const createdAt = new Date().toISOString();
    const account: MemoryAccount = {
      user: {
        id,
        email,
        displayName: null,
        isModerator: false,
        acceptedDisclaimerAt: null,
        createdAt,
      },
      sessions: new Set(),
      editedCaseIds: new Set(),
      outcomes: [],
      deletedIds: new Set(),
      wasTextHidden: false,
    };
    this.accounts.set(id, account);
    return account;
  }
}
