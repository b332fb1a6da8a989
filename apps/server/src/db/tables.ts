import type { AuthTables } from '../auth/auth-tables';
import type { CaseTables } from '../cases/case-tables';
import type { CommentTables } from '../comments/comment-tables';
import type { ImportTables } from '../imports/import-tables';
import type { ModerationTables } from '../moderation/moderation-tables';
import type { StatsTables } from '../stats/stats-tables';
import type { UserTables } from '../users/user-tables';

/** Table and column names are camelCase here and snake_case in PostgreSQL. */
export type Tables = UserTables &
  AuthTables &
  CaseTables &
  CommentTables &
  ModerationTables &
  ImportTables &
  StatsTables;
