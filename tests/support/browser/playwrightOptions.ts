import type { PlaywrightTestConfig } from '@playwright/test';
import { getLoopbackUrl } from '../../../dev/environment/ports';
import { requireProgram } from '../../../dev/environment/prerequisites';
import { getPorts } from '../../../dev/environment/processEnvironment';

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

/** The first load waits for Vite to bundle the dependencies. */
export const FIRST_LOAD_TIMEOUT_MS = 150_000;

const baseURL = getLoopbackUrl(getPorts().preview);

export const playwrightOptions: PlaywrightTestConfig = {
  // Every test empties the one database that the app uses.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: '../../build/playwright',
  use: {
    baseURL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireProgram('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: `vite --config=dev/vite.config.mts --port=${getPorts().preview}`,
    cwd: '../..',
    url: baseURL,
    reuseExistingServer: true,
  },
};
