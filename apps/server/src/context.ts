import type pg from 'pg';
import { createProviders, type Providers } from './auth/providers/providers';
import { createDatabase, type Database } from './db/connection';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { createStatsSources, type StatsSources } from './stats/stats-sources';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  settings: Settings;
  pool: pg.Pool;
  mailer: Mailer;
  providers?: Providers;
  getNow?: () => Date;
  /** See `AppConfig.notice`. */
  notice?: string | null;
}

export interface ServerContext extends Required<ServerDependencies>, StatsSources {
  db: Database;
  rateLimiter: RateLimiter;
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
    providers: dependencies.providers ?? createProviders(settings),
    rateLimiter: createRateLimiter(pool, settings.SECRET),
    ...createStatsSources({ pool, settings, getNow }),
  };
}
