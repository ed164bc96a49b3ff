import type { Page } from '@playwright/test';
import { getLoopbackUrl } from '../../../dev/environment/ports';
import { getPorts } from '../../../dev/environment/processEnvironment';
import type { NetworkMode } from '../../../dev/network/startHttpProxy';
import type { RootRoutes } from '../../../src/navigation/routes';
import type { TestSession } from '../TestExchange';
import { FIRST_LOAD_TIMEOUT_MS } from './playwrightOptions';

/** Drives the app in the browser preview. */
export class PreviewApp {
  readonly page: Page;
  private readonly decimalPointLabel: string;

  constructor(page: Page, decimalPointLabel = 'Decimal point') {
    this.page = page;
    this.decimalPointLabel = decimalPointLabel;
  }

  /** Loads the app as on its first launch. */
  async launch(): Promise<void> {
    await this.page.goto('/preview/');
    await this.page.waitForFunction(
      () => window.previewControls?.navigationRef.isReady(),
      undefined,
      {
        timeout: FIRST_LOAD_TIMEOUT_MS,
      },
    );
  }

  /** Loads the app on Markets, as a visitor or signed in to `session`. */
  async open(session?: TestSession): Promise<void> {
    await this.launch();
    if (session) {
      await this.page.evaluate(
        token =>
          window.previewControls.services.auth.signInWithCustomToken(token),
        session.customToken,
      );
    }
    await this.navigate('Tabs', { screen: 'Markets' });
  }

  /** Opens a screen without going through the screens before it. */
  async navigate<Name extends keyof RootRoutes>(
    name: Name,
    params?: RootRoutes[Name],
  ): Promise<void> {
    await this.page.evaluate(
      payload =>
        window.previewControls.navigationRef.dispatch({
          type: 'NAVIGATE',
          payload,
        }),
      { name, params, pop: true },
    );
  }

  async pressControl(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    // The last match is the one in the topmost sheet.
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  /** Enters digits and points on the in-app keypad. */
  async typeOnKeypad(text: string): Promise<void> {
    for (const key of text) {
      await this.pressControl(key === '.' ? this.decimalPointLabel : key);
    }
  }

  /** Changes the transport only: the device still believes it is online. */
  async setNetworkMode(mode: NetworkMode): Promise<void> {
    await this.page.request.post(
      `${getLoopbackUrl(getPorts().control)}/network`,
      { data: { mode } },
    );
  }

  /** Like flight mode: the transport changes and the device knows it. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.setNetworkMode(isOnline ? 'connected' : 'cut');
    await this.page.evaluate(
      value => window.previewControls.services.connectivity.setOnline(value),
      isOnline,
    );
  }
}
