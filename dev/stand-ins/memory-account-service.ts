import { buildOwnCase } from '@visa-timeline/core/access/case-views';
import type { AccountService } from '@visa-timeline/mobile/src/services/account-service';
import type { MemoryBackend } from './memory-backend';
import type { MemorySession } from './memory-session';
import { deleteOrphanedContent, exportMemoryUserContent } from './memory-user-content';

export function deleteMemoryAccount(backend: MemoryBackend, userId: string): void {
  const record = backend.findCaseByOwner(userId);
  if (record) backend.cases.delete(record.id);
  backend.accounts.delete(userId);
  deleteOrphanedContent(backend);
}

export function createMemoryAccountService(
  backend: MemoryBackend,
  session: MemorySession,
): AccountService {
  return {
    async exportUserData() {
      const { user, sessions, outcomes, deletedIds } = session.getAccount();
      const record = backend.findCaseByOwner(user.id);
      return {
        exportedAt: new Date().toISOString(),
        user,
        case: record && buildOwnCase(record, user),
        ...exportMemoryUserContent(backend, user.id),
        moderatorActions: backend.community.log
          .filter(({ moderatorId }) => moderatorId === user.id)
          .map(({ action, createdAt }) => ({ action, createdAt })),
        signIn: { identities: [], sessions: [...sessions], pendingCodes: [] },
        sync: {
          edits: outcomes.map(({ id, error }) => ({ id, errorCode: error?.code ?? null })),
          deletedIds: [...deletedIds],
          commentIds: [...backend.community.authorIdByUsedCommentId]
            .filter(([, authorId]) => authorId === user.id)
            .map(([commentId]) => commentId),
        },
      };
    },
  };
}
