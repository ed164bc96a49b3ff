import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { DeviceSetting } from '../stores/deviceSettingsStore';
import { useStores } from './useStores';

/** Like `useState`, but shared and saved. Loaded before the first render. */
export function useDeviceSetting<Value>({
  key,
  defaultValue,
}: DeviceSetting<Value>) {
  const { deviceSettings } = useStores();
  const value = useStore(
    deviceSettings,
    settings => settings[key] as Value | undefined,
  );
  const setValue = useCallback(
    (nextValue: Value) => {
      deviceSettings.setState({ [key]: nextValue });
    },
    [deviceSettings, key],
  );
  return [value ?? defaultValue, setValue] as const;
}
