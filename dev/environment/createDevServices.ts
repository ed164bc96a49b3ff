import { inMemoryPersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../../src/services/device/types';
import type { AppServices } from '../../src/services/types';
import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { FakeClock } from '../fakes/FakeClock';
import { FakePushService } from '../fakes/FakePushService';
import { createEmulatorServices } from './createEmulatorServices';
import type { ClientPorts } from './ports';

interface DevServiceOptions {
  ports: ClientPorts;
  device: Omit<FakeDeviceServices, 'storage'> & { storage: KeyValueStorage };
  persistence?: Persistence;
  appName?: string;
}

export type DevServices = ReturnType<typeof createDevServices>;

/** The services of the preview and the acceptance tests. */
export function createDevServices({
  ports,
  device,
  persistence = inMemoryPersistence,
  appName,
}: DevServiceOptions) {
  return {
    ...device,
    ...createEmulatorServices(ports, persistence, appName),
    push: new FakePushService(device.localNotifications),
    clock: new FakeClock(),
  } satisfies AppServices;
}
