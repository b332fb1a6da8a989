import {
  ApiError,
  createUserMismatchError,
  type ErrorDetail,
  hasErrorStatus,
} from '@visa-timeline/core/api/errors';
import { formatQueryString } from '@visa-timeline/core/api/query-string';
import type { BackendConnection } from '../../platform/backend-connection';
import { isRetryableError, NetworkError } from '../service-errors';
import type { Session, SessionStore } from './session-store';

const REQUEST_TIMEOUT_MS = 30_000;

interface RequestOptions {
  query?: object;
  body?: object;
  /** Lets the response set the session cookie. */
  isSignIn?: boolean;
  timeoutMs?: number;
}

export type SendRequest = <T>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  options?: RequestOptions,
) => Promise<T>;

async function fetchJson(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<{ status: number; body: unknown }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const body: unknown = response.status === 204 ? undefined : await response.json();
    return { status: response.status, body };
  } catch (cause) {
    throw new NetworkError({ cause });
  } finally {
    clearTimeout(timeout);
  }
}

async function sendWithSession(
  { baseUrl, useCookie }: BackendConnection,
  session: Pick<Session, 'token'> | null,
  method: string,
  path: string,
  { query = {}, body, isSignIn, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions = {},
): Promise<unknown> {
  const init: RequestInit = {
    method,
    body: body && JSON.stringify(body),
    credentials: useCookie && (session || isSignIn) ? 'same-origin' : 'omit',
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(session?.token && { authorization: `Bearer ${session.token}` }),
    },
  };
  const response = await fetchJson(`${baseUrl}${path}${formatQueryString(query)}`, init, timeoutMs);
  if (response.status < 300) return response.body;

  const detail = (response.body as { error?: ErrorDetail } | null)?.error;
  // A body in another format came from a proxy, not from the backend.
  throw detail?.code ? new ApiError(response.status, detail) : new NetworkError();
}

export function createHttpClient(
  connection: BackendConnection,
  sessions: SessionStore,
): SendRequest {
  /** Precedes each signed-out request, so it cannot end the session of a later sign-in's cookie. */
  async function completeOfflineSignOut(): Promise<void> {
    const endedSession = await sessions.getEndedSession();
    if (!endedSession) return;
    try {
      await sendWithSession(connection, endedSession, 'DELETE', '/v1/auth/session');
    } catch (error) {
      if (isRetryableError(error)) throw error;
    }
    await sessions.clearEndedSession();
  }

  /** Tabs share the cookie, and a suspended tab can miss the news that it changed hands. */
  async function assertCookieOwner(session: Session): Promise<void> {
    if (connection.useCookie && !(await sessions.verify(session))) throw createUserMismatchError();
  }

  return async <T>(method: string, path: string, options?: RequestOptions) => {
    const session = await sessions.get();
    await (session ? assertCookieOwner(session) : completeOfflineSignOut());
    try {
      const body = await sendWithSession(connection, session, method, path, options);
      if (session && method === 'GET') await assertCookieOwner(session);
      return body as T;
    } catch (error) {
      if (session && hasErrorStatus(error, 401)) await sessions.replace(session, null);
      throw error;
    }
  };
}
