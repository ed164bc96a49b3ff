import type { Locator } from '@playwright/test';
import { expect, test as base } from '../support/browser/fixtures';

/** Every entrance and sheet animation ends within this time. */
const ANIMATION_DURATION_MS = 600;

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

interface Fixtures {
  safeAreaInsets: { top: number; bottom: number };
  /** Waits for a text or a locator, then saves `<variant>/<name>.png`. */
  captureScreen: (
    name: string,
    expectedContent: string | RegExp | Locator,
  ) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  async captureScreen({ page, context, safeAreaInsets }, use, { project }) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    await use(async (name, expectedContent) => {
      const isText =
        typeof expectedContent === 'string' ||
        expectedContent instanceof RegExp;
      const content = isText
        ? page.getByText(expectedContent)
        : expectedContent;
      await expect(content.filter({ visible: true }).first()).toBeVisible();
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}.png`,
      });

      const unlabelledControls = CONTROL_ROLES.map(role =>
        page.getByRole(role, { name: /^$/ }),
      ).reduce((all, controls) => all.or(controls));
      expect(
        await unlabelledControls.count(),
        `controls without a label in ${name}`,
      ).toBe(0);
    });
  },
});
