import type { SignInResponse } from '@visa-timeline/core/api/auth';
import type { User } from '@visa-timeline/core/api/users';
import type { KeyValueStorage } from '../../platform/key-value-storage';

const SESSION_KEY = 'session.v1';

export type Session = SignInResponse;

/** Keeps the session in `storage`, with a copy in memory. */
export class SessionStore {
  private readonly listeners = new Set<(user: User | null) => void>();
  private session: Promise<Session | null>;

  constructor(private readonly storage: KeyValueStorage) {
    this.session = this.readSession();
    storage.subscribe(SESSION_KEY, () => void this.publish(this.readSession()));
  }

  get(): Promise<Session | null> {
    return this.session;
  }

  async set(session: Session | null): Promise<void> {
    await this.storage.update(SESSION_KEY, () => session && JSON.stringify(session));
    await this.publish(Promise.resolve(session));
  }

  /** Does nothing if the session changed, so a late response cannot affect the next account. */
  async replace(expected: Session, session: Session | null): Promise<void> {
    if ((await this.session) === expected) await this.set(session);
  }

  subscribe(listener: (user: User | null) => void): () => void {
    this.listeners.add(listener);
    void this.session.then((session) => {
      if (this.listeners.has(listener)) listener(session?.user ?? null);
    });
    return () => this.listeners.delete(listener);
  }

  private async readSession(): Promise<Session | null> {
    try {
      return JSON.parse((await this.storage.get(SESSION_KEY)) ?? 'null') as Session | null;
    } catch {
      // Signing in again replaces an unreadable session, and loses nothing.
      return null;
    }
  }

  private async publish(session: Promise<Session | null>): Promise<void> {
    this.session = session;
    const user = (await session)?.user ?? null;
    for (const listener of this.listeners) listener(user);
  }
}
