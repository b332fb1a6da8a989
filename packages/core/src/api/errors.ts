/** The `error` object of a failed response or a refused edit. `message` is written for users. */
export interface ErrorDetail {
  code: string;
  message: string;
  field?: string;
}

/** A failure with an HTTP status. The server and every `DataService` throw it. */
export class ApiError extends Error {
  readonly status: number;
  readonly detail: ErrorDetail;

  constructor(status: number, detail: ErrorDetail, options?: ErrorOptions) {
    super(detail.message, options);
    this.name = 'ApiError';
    this.status = status;
    this.detail = detail;
  }
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function createInvalidInputError(message: string, field?: string): ApiError {
  return new ApiError(400, { code: 'invalid_input', message, field });
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, { code: 'unauthenticated', message: 'Sign in to continue.' });
}

export function createForbiddenError(message = "Your account can't do that."): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

/** A private case and a missing case get this same error, so that neither can be detected. */
export function createCaseUnavailableError(): ApiError {
  return createForbiddenError("You can't view this timeline");
}

/** Not a 401, which would end the valid session that carried the request. */
export function createUserMismatchError(): ApiError {
  return new ApiError(409, {
    code: 'user_mismatch',
    message: 'These changes belong to another account.',
  });
}
