import type { KeyValueStorage } from '../../platform/key-value-storage';
import { PENDING_SIGN_IN_LIFETIME_MS, type PendingSignIn } from '../auth-service';

const ATTEMPT_KEY = 'sign-in-attempt.v1';

interface SignInAttempt extends PendingSignIn {
  attemptId: string;
}

/** An `attempt` of null deletes the stored one. */
export function writeAttempt(
  storage: KeyValueStorage,
  attempt: SignInAttempt | null,
): Promise<void> {
  const expiresAtMs = Date.now() + PENDING_SIGN_IN_LIFETIME_MS;
  return storage.update(ATTEMPT_KEY, () => attempt && JSON.stringify({ attempt, expiresAtMs }));
}

/** Deletes an expired attempt, so that its address does not stay on the device. */
export async function readAttempt(storage: KeyValueStorage): Promise<SignInAttempt | null> {
  const text = await storage.get(ATTEMPT_KEY);
  if (text === null) return null;
  const stored = JSON.parse(text) as { attempt: SignInAttempt; expiresAtMs: number };
  if (stored.expiresAtMs > Date.now()) return stored.attempt;
  await writeAttempt(storage, null);
  return null;
}
