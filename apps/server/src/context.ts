import type { PublishedTimes } from '@visa-timeline/core/api/published-times';
import type pg from 'pg';
import { type CaseIndexLoader, createCaseIndexLoader } from './cases/case-index-loader';
import { createDatabase, type Database } from './db/connection';
import { shareNextRun } from './db/share-next-run';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { listPublishedTimes } from './stats/published-times-store';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  settings: Settings;
  pool: pg.Pool;
  mailer: Mailer;
  getNow?: () => Date;
  /** See `AppConfig.notice`. */
  notice?: string | null;
}

export interface ServerContext extends Required<ServerDependencies> {
  db: Database;
  rateLimiter: RateLimiter;
  loadCaseIndex: CaseIndexLoader;
  loadPublishedTimes: () => Promise<PublishedTimes[]>;
}

export function createContext({
  getNow = () => new Date(),
  notice = null,
  ...dependencies
}: ServerDependencies): ServerContext {
  const { pool, settings } = dependencies;
  const db = createDatabase(pool);
  return {
    ...dependencies,
    getNow,
    notice,
    db,
    rateLimiter: createRateLimiter(pool, settings.SECRET),
    loadCaseIndex: createCaseIndexLoader(pool),
    loadPublishedTimes: shareNextRun(() => listPublishedTimes(db)),
  };
}
