import type { PushPreferences } from '../../../domain/notifications/types';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import type { DeviceSetting } from '../../stores/deviceSettingsStore';

const PUSH_PREFERENCES_SETTING: DeviceSetting<PushPreferences> = {
  key: 'pushPreferences',
  defaultValue: { fills: true, transfers: true, league: true },
};

export function usePushPreferences() {
  return useDeviceSetting(PUSH_PREFERENCES_SETTING);
}
