import { type AppleProvider, createAppleProvider } from './apple-provider';
import { createGoogleProvider, type GoogleProvider } from './google-provider';
import type { ProviderSettings } from './provider-settings';

/** A provider is null if it is not configured. */
export interface Providers {
  google: GoogleProvider | null;
  apple: AppleProvider | null;
}

const PRODUCTION_URLS = {
  googleKeySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  appleBaseUrl: 'https://appleid.apple.com',
};

export function createProviders(settings: ProviderSettings, urls = PRODUCTION_URLS): Providers {
  return {
    google: createGoogleProvider(settings, urls.googleKeySetUrl),
    apple: createAppleProvider(settings, urls.appleBaseUrl),
  };
}
