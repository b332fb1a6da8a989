import { authRoutes } from './auth/auth-routes';
import { caseListRoutes } from './cases/case-list-routes';
import { caseRoutes } from './cases/case-routes';
import { blockRoutes } from './comments/block-routes';
import { commentRoutes } from './comments/comment-routes';
import type { Route } from './http/route';
import { importRoutes } from './moderation/import-routes';
import { moderationRoutes } from './moderation/moderation-routes';
import { publishedTimesRoutes } from './stats/published-times-routes';
import { statsRoutes } from './stats/stats-routes';
import { appLinkRoutes } from './system/app-link-routes';
import { systemRoutes } from './system/system-routes';
import { userRoutes } from './users/user-routes';

export const ROUTES: readonly Route[] = [
  ...systemRoutes,
  ...appLinkRoutes,
  ...authRoutes,
  ...userRoutes,
  ...caseRoutes,
  ...caseListRoutes,
  ...commentRoutes,
  ...blockRoutes,
  ...moderationRoutes,
  ...importRoutes,
  ...statsRoutes,
  ...publishedTimesRoutes,
];
