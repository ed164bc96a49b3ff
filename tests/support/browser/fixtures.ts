import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getFunctionsEmulatorUrl } from '../../../dev/environment/processEnvironment';
import { createDevDependencies } from '../../../dev/server/createDevDependencies';
import { createI18n } from '../../../src/i18n/createI18n';
import { resetEmulatorData } from '../resetEmulatorData';
import { TestExchange } from '../TestExchange';
import { PreviewApp } from './PreviewApp';

/** What Chromium and Firestore log for a refused call or a cut network. */
const EXPECTED_CONSOLE_MESSAGES = [
  /^Failed to load resource/,
  /@firebase\/firestore/,
];

interface Fixtures {
  /** Holds only reference data at the start of each test. */
  exchange: TestExchange;
  app: PreviewApp;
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
  t: ({ locale }, use) =>
    use(createI18n(locale?.startsWith('ko') ? 'ko' : 'en', Date).t),
  consoleCheck: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('weberror', webError =>
        problems.push(String(webError.error().stack)),
      );
      context.on('console', message => {
        const isExpected = EXPECTED_CONSOLE_MESSAGES.some(pattern =>
          pattern.test(message.text()),
        );
        if (['error', 'warning'].includes(message.type()) && !isExpected) {
          problems.push(message.text());
        }
      });
      await use(undefined);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
