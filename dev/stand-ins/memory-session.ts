import { createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import type { User } from '@visa-timeline/core/api/users';
import type { MemoryAccount, MemoryBackend } from './memory-backend';

/** One device's session with a `MemoryBackend`. */
export class MemorySession {
  private readonly listeners = new Set<(user: User | null) => void>();
  private readonly record = { lastUsedAt: new Date().toISOString() };
  private userId: string | null = null;

  constructor(private readonly backend: MemoryBackend) {}

  findUser(): User | null {
    return this.findAccount()?.user ?? null;
  }

  /** Throws 401 for a visitor. As over HTTP, that is how a device learns that its session ended. */
  getAccount(): MemoryAccount {
    const account = this.findAccount();
    this.record.lastUsedAt = new Date().toISOString();
    if (account) return account;
    if (this.userId !== null) this.setUserId(null);
    throw createUnauthenticatedError();
  }

  setUserId(userId: string | null): void {
    this.findAccount()?.sessions.delete(this.record);
    this.userId = userId;
    if (userId !== null) this.backend.accounts.get(userId)?.sessions.add(this.record);
    this.notifyListeners();
  }

  endOtherSessions(): void {
    this.getAccount().sessions = new Set([this.record]);
  }

  notifyListeners(): void {
    for (const listener of this.listeners) listener(this.findUser());
  }

  subscribe(listener: (user: User | null) => void): () => void {
    this.listeners.add(listener);
    listener(this.findUser());
    return () => this.listeners.delete(listener);
  }

  private findAccount(): MemoryAccount | undefined {
    const account = this.userId === null ? undefined : this.backend.accounts.get(this.userId);
    return account?.sessions.has(this.record) ? account : undefined;
  }
}
