import type { SignInResponse } from '@visa-timeline/core/api/auth';
import type { User } from '@visa-timeline/core/api/users';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { StorageError } from '../service-errors';

const SESSION_KEY = 'session.v1';
const ENDED_SESSION_KEY = 'ended-session.v1';

export type Session = SignInResponse;

function parseSession(text: string | null): Session | null {
  try {
    const session = JSON.parse(text ?? 'null') as Session | null;
    return session?.user.id ? session : null;
  } catch {
    // Signing in again replaces an unreadable session, and loses nothing.
    return null;
  }
}

function isSameSession(session: Session | null, other: Session): boolean {
  return session?.user.id === other.user.id && session.token === other.token;
}

/** Keeps the session in `storage`, with a copy in memory. */
export class SessionStore {
  private readonly listeners = new Set<(user: User | null) => void>();
  private session: Promise<Session | null>;

  constructor(private readonly storage: KeyValueStorage) {
    this.session = storage.get(SESSION_KEY).then(parseSession, () => null);
    storage.subscribe(SESSION_KEY, () => void this.reload());
  }

  get(): Promise<Session | null> {
    return this.session;
  }

  set(session: Session | null): Promise<void> {
    return this.update(() => session);
  }

  /** Does nothing if the session changed, so a late response cannot affect the next account. */
  replace(expected: Session, session: Session | null): Promise<void> {
    return this.update((stored) => (isSameSession(stored, expected) ? session : stored));
  }

  /** Returns whether `session` is still the stored one. If not, adopts the stored one. */
  async verify(session: Session): Promise<boolean> {
    const isCurrent = isSameSession(parseSession(await this.storage.get(SESSION_KEY)), session);
    if (!isCurrent) await this.reload();
    return isCurrent;
  }

  /** Signs out on the device, and keeps the token until the backend can be told to end it. */
  async endOffline(): Promise<void> {
    const session = await this.session;
    await this.set(null);
    // A cookie session has no token, and is stored as the empty string.
    if (session) await this.storage.update(ENDED_SESSION_KEY, () => session.token ?? '');
  }

  async getEndedSession(): Promise<Pick<Session, 'token'> | null> {
    const token = await this.storage.get(ENDED_SESSION_KEY).catch(() => null);
    return token === null ? null : { token };
  }

  clearEndedSession(): Promise<void> {
    return this.storage.update(ENDED_SESSION_KEY, () => null);
  }

  subscribe(listener: (user: User | null) => void): () => void {
    this.listeners.add(listener);
    void this.session.then((session) => {
      if (this.listeners.has(listener)) listener(session?.user ?? null);
    });
    return () => this.listeners.delete(listener);
  }

  private async update(transform: (stored: Session | null) => Session | null): Promise<void> {
    try {
      await this.storage.update(SESSION_KEY, (text) => {
        const session = transform(parseSession(text));
        return session && JSON.stringify(session);
      });
    } catch (cause) {
      throw new StorageError({ cause });
    }
    await this.reload();
  }

  private async reload(): Promise<void> {
    const previous = this.session;
    this.session = this.storage.get(SESSION_KEY).then(parseSession, () => previous);
    const user = (await this.session)?.user ?? null;
    for (const listener of this.listeners) listener(user);
  }
}
