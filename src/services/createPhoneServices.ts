import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { createDeviceServices } from './device/createDeviceServices';
import { createInboxPushService } from './push/createInboxPushService';
import type { AppServices, BackendServices } from './types';

export type ConnectBackend = (persistence: Persistence) => BackendServices;

export function createPhoneServices(
  connectBackend: ConnectBackend,
): AppServices {
  const device = createDeviceServices();
  const backend = connectBackend(
    getReactNativePersistence(device.credentialStorage),
  );
  const services = { ...device, ...backend, clock: Date };
  return { ...services, push: createInboxPushService(services) };
}
