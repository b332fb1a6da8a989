import Joi from 'joi';
import type { User } from './users';
import { uuidSchema } from './validation';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const SESSION_LIFETIME_DAYS = 180;

export const PROVIDER_LABELS = { google: 'Google', apple: 'Apple' } as const;
export type Provider = keyof typeof PROVIDER_LABELS;

export interface EmailCodeRequest {
  email: string;
  /** Present on a resend, which keeps the attempt's earlier codes valid. */
  attemptId?: string;
}

export interface EmailCodeResponse {
  attemptId: string;
}

export interface SessionOptions {
  /** Asks for the token in an HttpOnly cookie instead of the response body. */
  useCookie?: boolean;
}

export interface CodeSubmission {
  attemptId: string;
  code: string;
}

export interface IdTokenProof {
  idToken: string;
  /** The random value whose hexadecimal SHA-256 digest is the token's `nonce` claim. */
  nonce?: string;
}

export interface AppleProof extends Required<IdTokenProof> {
  authorizationCode: string;
}

export interface SignInResponse {
  /** Null if the request set `useCookie`. */
  token: string | null;
  user: User;
}

export const emailSchema = Joi.string()
  .trim()
  .lowercase()
  .email({ tlds: false, allowUnicode: false })
  .required()
  .messages({ '*': 'Enter an e-mail address, like name@example.com.' });

export const codeSchema = Joi.string()
  .replace(/\s/g, '')
  .pattern(new RegExp(`^\\d{${CODE_LENGTH}}$`))
  .required()
  .messages({ '*': `Enter the ${CODE_LENGTH} digits from the e-mail.` });

export const emailCodeRequestSchema = Joi.object<EmailCodeRequest>({
  email: emailSchema,
  attemptId: uuidSchema,
});

const CODE_SUBMISSION_KEYS = { attemptId: uuidSchema.required(), code: codeSchema };

export const codeSubmissionSchema = Joi.object<CodeSubmission>(CODE_SUBMISSION_KEYS);

export const verifyCodeRequestSchema = Joi.object<CodeSubmission & SessionOptions>({
  ...CODE_SUBMISSION_KEYS,
  useCookie: Joi.boolean(),
});

const tokenSchema = Joi.string()
  .max(8192)
  .pattern(/^[!-~]+$/)
  .message('{{#label}} must contain only visible ASCII characters');

export const googleSignInRequestSchema = Joi.object<IdTokenProof & SessionOptions>({
  idToken: tokenSchema.required(),
  // Google's native library cannot send a nonce.
  nonce: tokenSchema,
  useCookie: Joi.boolean(),
});

export const appleSignInRequestSchema = Joi.object<AppleProof & SessionOptions>({
  idToken: tokenSchema.required(),
  nonce: tokenSchema.required(),
  authorizationCode: tokenSchema.required(),
  useCookie: Joi.boolean(),
});
