import type { UserDataExport } from '@visa-timeline/core/api/user-data-export';

export interface AccountService {
  exportUserData: () => Promise<UserDataExport>;
}
