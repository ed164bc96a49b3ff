import { findBestLanguageTag } from 'react-native-localize';
import { deviceInfo } from './deviceInfo';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getBrand: () => 'Apple',
  getModel: () => 'iPhone 15',
}));

it('names the device by brand and model', () => {
  expect(deviceInfo.getDeviceName()).toBe('Apple iPhone 15');
});

it('prefers Korean on a Korean device', () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({ languageTag: 'ko', isRTL: false });

  expect(deviceInfo.getPreferredLanguage()).toBe('ko');
});

it('falls back to English when the device has neither language', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(deviceInfo.getPreferredLanguage()).toBe('en');
});
