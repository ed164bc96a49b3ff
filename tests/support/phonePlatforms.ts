import { Platform } from 'react-native';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

/** Sets `Platform.OS` until the next call in the same test file. */
export function setPlatform(platform: (typeof PHONE_PLATFORMS)[number]): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
