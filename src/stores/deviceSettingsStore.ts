import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/device/types';

/** A choice that this device remembers. It outlives sign-out. */
export interface DeviceSetting<Value> {
  /** Part of the stored format: never rename it. */
  key: string;
  defaultValue: Value;
}

export function createDeviceSettingsStore(storage: KeyValueStorage) {
  return createStore<Record<string, unknown>>()(
    persist(() => ({}), {
      name: 'deviceSettings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
