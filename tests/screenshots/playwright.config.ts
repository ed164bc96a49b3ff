import { defineConfig } from '@playwright/test';
import {
  DESKTOP_VIEWPORT,
  playwrightOptions,
} from '../support/browser/playwrightOptions';

const BACK_OFFICE_SPECS = 'backOffice/*.spec.ts';

const phoneVariants = {
  'light-en': {},
  'dark-ko': { colorScheme: 'dark', locale: 'ko-KR' },
  small: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
} as const;

export default defineConfig(playwrightOptions, {
  projects: [
    ...Object.entries(phoneVariants).map(([name, use]) => ({
      name,
      use: { ...use, deviceScaleFactor: 2 },
      testIgnore: BACK_OFFICE_SPECS,
    })),
    {
      name: 'back-office',
      use: { viewport: DESKTOP_VIEWPORT },
      testMatch: BACK_OFFICE_SPECS,
    },
  ],
});
