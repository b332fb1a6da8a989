import type { User, UserPatch } from '@visa-timeline/core/api/users';

export interface EmailCredential {
  type: 'email';
  code: string;
}

export type Credential = EmailCredential;

export interface AuthService {
  /** E-mails a code and a link, which work only on this device. */
  requestEmailCode: (email: string) => Promise<void>;
  /** Returns the address that this device awaits a code for. It survives a restart. */
  getPendingEmail: () => Promise<string | null>;
  signIn: (credential: Credential) => Promise<void>;
  signOut: () => Promise<void>;
  /** Reports the stored session without the network, then each change. Returns the unsubscribe function. */
  onSessionChange: (listener: (user: User | null) => void) => () => void;
  refreshUser: () => Promise<void>;
  updateUser: (patch: UserPatch) => Promise<void>;
}
