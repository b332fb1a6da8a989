import { authRoutes } from './auth/auth-routes';
import { caseListRoutes } from './cases/case-list-routes';
import { caseRoutes } from './cases/case-routes';
import type { Route } from './http/route';
import { publishedTimesRoutes } from './stats/published-times-routes';
import { statsRoutes } from './stats/stats-routes';
import { systemRoutes } from './system/system-routes';
import { userRoutes } from './users/user-routes';

export const ROUTES: readonly Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...userRoutes,
  ...caseRoutes,
  ...caseListRoutes,
  ...statsRoutes,
  ...publishedTimesRoutes,
];
