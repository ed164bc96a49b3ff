import { getBrand, getModel, getVersion } from 'react-native-device-info';
import { findBestLanguageTag } from 'react-native-localize';
import type { Language } from '../../../domain/reference/types';
import type { DeviceInfoService } from './types';

export const deviceInfo: DeviceInfoService = {
  // The name that the owner gave the device often holds their own name.
  getDeviceName: () => `${getBrand()} ${getModel()}`,
  getAppVersion: getVersion,
  getPreferredLanguage: () =>
    findBestLanguageTag<Language>(['ko', 'en'])?.languageTag ?? 'en',
};
