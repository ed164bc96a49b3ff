import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getFunctionsEmulatorUrl } from '../../../dev/environment/processEnvironment';
import { createDevDependencies } from '../../../dev/server/createDevDependencies';
import { createI18n } from '../../../src/i18n/createI18n';
import { resetEmulatorData } from '../resetEmulatorData';
import { TestExchange } from '../TestExchange';
import { PreviewApp } from './PreviewApp';
import { recordConsoleProblems } from './recordConsoleProblems';

interface Fixtures {
  /** Holds only reference data at the start of each test. */
  exchange: TestExchange;
  app: PreviewApp;
  /**
   * In a window of its own. As a second tab it would move `page` to the
   * background, where Chromium runs one animation frame a second.
   */
  secondPage: Page;
  /** Translates into the language of the browser's locale. */
  t: TFunction;
  consoleCheck: undefined;
}

export const test = base.extend<Fixtures>({
  exchange: [
    async ({ app }, use) => {
      const dependencies = createDevDependencies();
      await app.setNetworkMode('connected');
      await resetEmulatorData(dependencies);
      await use(new TestExchange(dependencies, getFunctionsEmulatorUrl()));
      await dependencies.firestore.terminate();
    },
    { auto: true },
  ],
  app: ({ page, t }, use) =>
    use(new PreviewApp(page, t('common.decimalPoint'))),
  secondPage: async ({ browser }, use) => {
    const page = await browser.newPage();
    const problems = recordConsoleProblems(page.context());
    await use(page);
    await page.close();
    expect(problems, 'console errors and warnings').toEqual([]);
  },
  t: ({ locale }, use) =>
    use(createI18n(locale?.startsWith('ko') ? 'ko' : 'en', Date).t),
  consoleCheck: [
    async ({ context }, use) => {
      const problems = recordConsoleProblems(context);
      await use(undefined);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
