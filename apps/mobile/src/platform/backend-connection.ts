export interface BackendConnection {
  baseUrl: string;
  useCookie: boolean;
}

function readApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string')
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  return apiUrl.replace(/\/$/, '');
}

export const backendConnection: BackendConnection = { baseUrl: readApiUrl(), useCookie: false };
