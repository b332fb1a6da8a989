import { createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import type { User } from '@visa-timeline/core/api/users';
import type { MemoryAccount, MemoryBackend } from './memory-backend';

/** One device's session with a `MemoryBackend`. */
export class MemorySession {
  private readonly listeners = new Set<(user: User | null) => void>();

  constructor(
    private readonly backend: MemoryBackend,
    private userId: string | null = null,
  ) {}

  findUser(): User | null {
    return this.findAccount()?.user ?? null;
  }

  /** Throws 401 for a visitor. */
  getAccount(): MemoryAccount {
    const account = this.findAccount();
    if (!account) throw createUnauthenticatedError();
    return account;
  }

  setUserId(userId: string | null): void {
    this.userId = userId;
    this.notifyListeners();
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
    return this.userId === null ? undefined : this.backend.accounts.get(this.userId);
  }
}
