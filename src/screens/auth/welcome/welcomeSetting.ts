import type { DeviceSetting } from '../../../stores/deviceSettingsStore';

export const WELCOME_SEEN_SETTING: DeviceSetting<boolean> = {
  key: 'hasSeenWelcome',
  defaultValue: false,
};
