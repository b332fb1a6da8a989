import { ApiError } from '@visa-timeline/core/api/errors';

/** No usable response arrived, so the request may or may not have been applied. */
export class NetworkError extends Error {
  constructor(options?: ErrorOptions) {
    super("Can't reach the server. Check your connection and try again.", options);
    this.name = 'NetworkError';
  }
}

export class StorageError extends Error {
  constructor(options?: ErrorOptions) {
    super(
      "This device's storage isn't working, so nothing was saved. Free some space and try again.",
      options,
    );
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
