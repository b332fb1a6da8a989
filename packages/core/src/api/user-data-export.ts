import type { OwnCase } from './cases';
import type { User } from './users';

export interface UserDataExport {
  user: User;
  case: OwnCase | null;
}
