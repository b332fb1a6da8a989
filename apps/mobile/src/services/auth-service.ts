import type {
  CodeSubmission,
  EmailCodeRequest,
  EmailCodeResponse,
} from '@visa-timeline/core/api/auth';
import type { User, UserPatch } from '@visa-timeline/core/api/users';
import type { ProviderCredential } from '../platform/provider-sign-in';

/** Longer than a code's lifetime, so that a late link offers a new code. */
export const PENDING_SIGN_IN_LIFETIME_MS = 60 * 60_000;

export interface EmailCredential {
  type: 'email';
  code: string;
}

export type Credential = EmailCredential | ProviderCredential;

export interface PendingSignIn {
  email: string;
  /** The path to open after signing in. */
  returnPath?: string;
}

export interface AuthService {
  /** E-mails a code and a link, which work only on this device. */
  requestEmailCode: (email: string, returnPath?: string) => Promise<void>;
  /** Returns the sign-in that this device awaits a code for. It survives a restart. */
  getPendingSignIn: () => Promise<PendingSignIn | null>;
  signIn: (credential: Credential) => Promise<void>;
  signOut: () => Promise<void>;
  /** Unlike `signOut`, it rejects if the backend is unreachable, and keeps the session. */
  signOutEverywhere: () => Promise<void>;
  /** Deletes the account and all its data, and ends every session. */
  deleteUser: () => Promise<void>;
  /** Reports the stored session without the network, then each change. Returns the unsubscribe function. */
  onSessionChange: (listener: (user: User | null) => void) => () => void;
  refreshUser: () => Promise<void>;
  updateUser: (patch: UserPatch) => Promise<void>;
  /** E-mails a confirmation code to the new address. */
  requestEmailChange: (request: EmailCodeRequest) => Promise<EmailCodeResponse>;
  /** Also ends the account's other sessions. */
  confirmEmailChange: (submission: CodeSubmission) => Promise<void>;
}
