import type { AppConfig } from '@visa-timeline/core/api/config';
import type { AccountService } from './account-service';
import type { CaseService } from './case-service';
import type { CommentService } from './comment-service';
import type { ModerationService } from './moderation-service';
import type { StatisticsService } from './statistics-service';

/** Each call acts as the signed-in user, and rejects with an `ApiError` or a `NetworkError`. */
export interface DataService
  extends AccountService, CaseService, CommentService, ModerationService, StatisticsService {
  getConfig: () => Promise<AppConfig>;
}
