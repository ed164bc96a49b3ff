import type { Clock } from '../../domain/time/duration';
import type { DeviceServices } from './device/types';

/** Everything outside the app's own code. An entry point hands it in. */
export interface AppServices extends DeviceServices {
  clock: Clock;
}
