import type { BackendConnection } from './backend-connection';

/** The server that serves the web app is also its backend. */
export const backendConnection: BackendConnection = {
  baseUrl: window.location.origin,
  useCookie: true,
};
