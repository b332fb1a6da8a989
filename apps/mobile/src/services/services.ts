import type { KeyValueStorage } from '../platform/key-value-storage';
import type { AuthService } from './auth-service';
import type { DataService } from './data-service';

export interface BackendServices {
  auth: AuthService;
  data: DataService;
}

/** What an entry point hands to `createApp`. */
export interface Services extends BackendServices {
  storage: KeyValueStorage;
}
