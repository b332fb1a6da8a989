import type { BackendConnection } from '../../platform/backend-connection';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { BackendServices } from '../services';
import { createHttpAccountService } from './http-account-service';
import { createHttpAuthService } from './http-auth-service';
import { createHttpCaseService } from './http-case-service';
import { createHttpClient } from './http-client';
import { createHttpCommentService } from './http-comment-service';
import { createHttpModerationService } from './http-moderation-service';
import { createHttpStatisticsService } from './http-statistics-service';
import { SessionStore } from './session-store';

/** `storage` holds the session token, so it must be the device's secure storage. */
export function createHttpServices(
  connection: BackendConnection,
  storage: KeyValueStorage,
): BackendServices {
  const sessions = new SessionStore(storage);
  const sendRequest = createHttpClient(connection, sessions);
  return {
    auth: createHttpAuthService({
      sendRequest,
      sessions,
      storage,
      useCookie: connection.useCookie,
    }),
    data: {
      getConfig: () => sendRequest('GET', '/v1/config'),
      ...createHttpAccountService(sendRequest),
      ...createHttpCaseService(sendRequest),
      ...createHttpCommentService(sendRequest),
      ...createHttpModerationService(sendRequest),
      ...createHttpStatisticsService(sendRequest),
    },
  };
}
