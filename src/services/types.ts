import type { AuthService } from '../../client/authService';
import type { CallFunction } from '../../domain/contract';
import type { Clock } from '../../domain/time/duration';
import type { DatabaseService } from './databaseService';
import type { DeviceServices } from './device/types';
import type { PushService } from './push/pushService';

export interface BackendServices {
  auth: AuthService;
  database: DatabaseService;
  callFunction: CallFunction;
}

/** Everything outside the app's own code. An entry point hands it in. */
export interface AppServices extends BackendServices, DeviceServices {
  clock: Clock;
  push: PushService;
}
