import type { BackendServices } from '@visa-timeline/mobile/src/services/services';
import { createMemoryAuthService } from './memory-auth-service';
import type { MemoryBackend } from './memory-backend';
import { createMemoryCaseService } from './memory-case-service';
import { createMemoryCommentService } from './memory-comment-service';
import { createMemoryModerationService } from './memory-moderation-service';
import { MemorySession } from './memory-session';
import { createMemoryStatisticsService } from './memory-statistics-service';

/** Returns one device's stand-in services, signed out. */
export function createMemoryServices(
  backend: MemoryBackend,
  deliverCode: (code: string) => void,
): BackendServices {
  const session = new MemorySession(backend);
  const caseService = createMemoryCaseService(backend, session);
  return {
    auth: createMemoryAuthService(backend, session, deliverCode),
    data: {
      getConfig: async () => ({
        contactEmail: 'contact@example.com',
        publicUrl: 'https://tracker.example',
        notice: backend.notice,
      }),
      exportUserData: async () => ({
        user: session.getAccount().user,
        case: await caseService.getOwnCase(),
      }),
      ...caseService,
      ...createMemoryCommentService(backend, session),
      ...createMemoryModerationService(backend, session),
      ...createMemoryStatisticsService(backend),
    },
  };
}
