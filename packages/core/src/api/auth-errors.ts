import { type Provider, PROVIDER_LABELS } from './auth';
import { ApiError, createInvalidInputError } from './errors';

function createInvalidCodeError(message: string): ApiError {
  return new ApiError(400, { code: 'invalid_code', field: 'code', message });
}

export function createWrongCodeError(): ApiError {
  return createInvalidCodeError("That code isn't right. Check the e-mail and try again.");
}

export function createExpiredCodeError(): ApiError {
  return createInvalidCodeError('That code no longer works. Ask for a new one.');
}

export function createEmailUnchangedError(): ApiError {
  return createInvalidInputError("That's already your address.", 'email');
}

/** Thrown only after a correct code, so only the mailbox's owner learns that it has an account. */
export function createEmailInUseError(): ApiError {
  return new ApiError(409, {
    code: 'email_in_use',
    message: 'That address already has an account. Use another one, or delete that account first.',
  });
}

export function createInvalidCredentialError(provider: Provider): ApiError {
  return new ApiError(400, {
    code: 'invalid_credential',
    message: `We couldn't confirm your ${PROVIDER_LABELS[provider]} sign-in. Try again.`,
  });
}

export function createProviderDisabledError(provider: Provider): ApiError {
  return new ApiError(400, {
    code: 'provider_disabled',
    message: `${PROVIDER_LABELS[provider]} sign-in isn't offered here. Use your e-mail address.`,
  });
}

export function createProviderUnavailableError(provider: Provider, cause: unknown): ApiError {
  const message = `We couldn't reach ${PROVIDER_LABELS[provider]}. Try again in a minute.`;
  return new ApiError(503, { code: 'provider_unavailable', message }, { cause });
}
