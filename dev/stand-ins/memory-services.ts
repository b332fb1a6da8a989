import type { BackendServices } from '@visa-timeline/mobile/src/services/services';
import { createMemoryAccountService } from './memory-account-service';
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
  return {
    auth: createMemoryAuthService(backend, session, deliverCode),
    data: {
      getConfig: async () => ({
        contactEmail: 'contact@example.com',
        publicUrl: 'https://tracker.example',
        notice: backend.notice,
        googleClientId: null,
        hasAppleSignIn: false,
      }),
      ...createMemoryAccountService(backend, session),
      ...createMemoryCaseService(backend, session),
      ...createMemoryCommentService(backend, session),
      ...createMemoryModerationService(backend, session),
      ...createMemoryStatisticsService(backend),
    },
  };
}
