import { ApiError } from '@visa-timeline/core/api/errors';

/** No usable response arrived, so the request may or may not have been applied. */
export class NetworkError extends Error {
  constructor(options?: ErrorOptions) {
    super("Can't reach the server. Check your connection and try again.", options);
    this.name = 'NetworkError';
  }
}

const STORAGE_MESSAGES = {
  read: "This device's storage can't be read. Try again, or restart the app.",
  write:
    "This device's storage isn't working, so nothing was saved on it. Free some space and try again.",
};

export class StorageError extends Error {
  constructor(options?: ErrorOptions, operation: keyof typeof STORAGE_MESSAGES = 'write') {
    super(STORAGE_MESSAGES[operation], options);
    this.name = 'StorageError';
  }
}

export function isRetryableError(error: unknown): boolean {
  return !(error instanceof ApiError) || [408, 429].includes(error.status) || error.status >= 500;
}

/** Returns the text to show to the user. */
export function getErrorMessage(error: unknown): string {
  const isKnown =
    error instanceof ApiError || error instanceof NetworkError || error instanceof StorageError;
  return isKnown ? error.message : 'Something went wrong. Try again.';
}
