import { ApiError, type ErrorDetail } from '@visa-timeline/core/api/errors';
import { formatQueryString } from '@visa-timeline/core/api/query-string';
import type { BackendConnection } from '../../platform/backend-connection';
import { NetworkError } from '../service-errors';
import type { SessionStore } from './session-store';

const REQUEST_TIMEOUT_MS = 30_000;

interface RequestOptions {
  query?: object;
  body?: object;
  /** Lets the response set the session cookie. */
  isSignIn?: boolean;
}

export type SendRequest = <T>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  options?: RequestOptions,
) => Promise<T>;

async function fetchJson(
  url: string,
  init: RequestInit,
): Promise<{ status: number; body: unknown }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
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

export function createHttpClient(
  { baseUrl, useCookie }: BackendConnection,
  sessions: SessionStore,
): SendRequest {
  return async <T>(
    method: string,
    path: string,
    { query = {}, body, isSignIn }: RequestOptions = {},
  ) => {
    const session = await sessions.get();
    const response = await fetchJson(`${baseUrl}${path}${formatQueryString(query)}`, {
      method,
      body: body && JSON.stringify(body),
      credentials: useCookie && (session || isSignIn) ? 'same-origin' : 'omit',
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(session?.token && { authorization: `Bearer ${session.token}` }),
      },
    });
    if (response.status < 300) return response.body as T;

    const detail = (response.body as { error?: ErrorDetail } | null)?.error;
    // A body in another format came from a proxy, not from the backend.
    if (!detail?.code) throw new NetworkError();
    if (response.status === 401 && session) await sessions.replace(session, null);
    throw new ApiError(response.status, detail);
  };
}
