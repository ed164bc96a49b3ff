import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { useDeviceSetting } from '../hooks/useDeviceSetting';
import { useServices } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import {
  COLOR_SCHEME_SETTING,
  LANGUAGE_SETTING,
  PRICE_COLOR_SETTING,
} from '../stores/appearanceSettings';
import { createTheme } from '../theme/theme';
import { ThemeContext } from '../theme/useTheme';

function useSelectedTheme() {
  const [setting] = useDeviceSetting(COLOR_SCHEME_SETTING);
  const [priceColorScheme] = useDeviceSetting(PRICE_COLOR_SETTING);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = setting === 'system' ? systemColorScheme : setting;

  useEffect(() => {
    // Native dialogs follow this. react-native-web lacks the method.
    Appearance.setColorScheme?.(setting === 'system' ? 'unspecified' : setting);
  }, [setting]);

  return useMemo(
    () => createTheme(colorScheme, priceColorScheme),
    [colorScheme, priceColorScheme],
  );
}

function useSelectedI18n() {
  const { clock, deviceInfo } = useServices();
  const [setting] = useDeviceSetting(LANGUAGE_SETTING);
  const language =
    setting === 'system' ? deviceInfo.getPreferredLanguage() : setting;
  return useMemo(() => createI18n(language, clock), [language, clock]);
}

/** Provides the theme and the language that the user or the device chose. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const theme = useSelectedTheme();
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={
          theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <I18nextProvider i18n={useSelectedI18n()}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
