import type { Language } from '../../domain/reference/types';
import type { ColorScheme, PriceColorScheme } from '../theme/theme';
import type { DeviceSetting } from './deviceSettingsStore';

export const LANGUAGE_SETTING: DeviceSetting<Language | 'system'> = {
  key: 'language',
  defaultValue: 'system',
};

export const COLOR_SCHEME_SETTING: DeviceSetting<ColorScheme | 'system'> = {
  key: 'colorScheme',
  defaultValue: 'system',
};

export const PRICE_COLOR_SETTING: DeviceSetting<PriceColorScheme> = {
  key: 'priceColorScheme',
  defaultValue: 'redBlue',
};
