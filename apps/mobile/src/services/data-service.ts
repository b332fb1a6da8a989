import type { AppConfig } from '@visa-timeline/core/api/config';
import type { AccountService } from './account-service';
import type { CaseService } from './case-service';
import type { StatisticsService } from './statistics-service';

/** Each call acts as the signed-in user, and rejects with an `ApiError` or a `NetworkError`. */
export interface DataService extends AccountService, CaseService, StatisticsService {
  getConfig: () => Promise<AppConfig>;
}
