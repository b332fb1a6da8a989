import Joi from 'joi';
import type { User } from './users';
import { uuidSchema } from './validation';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;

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

export interface VerifyCodeRequest extends SessionOptions {
  attemptId: string;
  code: string;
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

export const verifyCodeRequestSchema = Joi.object<VerifyCodeRequest>({
  attemptId: uuidSchema.required(),
  code: codeSchema,
  useCookie: Joi.boolean(),
});
