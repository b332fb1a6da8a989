import type { AccountService } from '../account-service';
import type { SendRequest } from './http-client';

export function createHttpAccountService(sendRequest: SendRequest): AccountService {
  return { exportUserData: () => sendRequest('GET', '/v1/users/me/export') };
}
