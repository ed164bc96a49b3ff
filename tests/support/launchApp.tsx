import {
  act,
  cleanup,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import {
  createDevServices,
  type DevServices,
} from '../../dev/environment/createDevServices';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../dev/fakes/createFakeDeviceServices';
import { startNetworkProxy } from '../../dev/network/startNetworkProxy';
import { createApp } from '../../src/createApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootRoutes } from '../../src/navigation/routes';
import { WELCOME_SEEN_SETTING } from '../../src/screens/auth/welcome/welcomeSetting';
import { createDeviceSettingsStore } from '../../src/stores/deviceSettingsStore';
import type { TestSession } from './TestExchange';

interface LaunchOptions {
  /** Starts signed in to this session. */
  user?: TestSession;
  /** Pass the device of an earlier launch to restart the app on it. */
  device?: FakeDeviceServices;
  /** Opens on Welcome instead of Markets, unless `device` has seen it. */
  isFirstLaunch?: boolean;
  /** Runs before the first render, for example to set the device's clock. */
  configure?: (services: DevServices) => unknown;
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

let closeRunningApp: (() => Promise<void>) | undefined;

// Firestore logs each failed attempt while a test cuts the network.
setLogLevel('silent');

afterEach(() => closeRunningApp?.());

async function markWelcomeSeen({ storage }: FakeDeviceServices) {
  const settings = createDeviceSettingsStore(storage);
  await settings.persist.rehydrate();
  await settings.setState({ [WELCOME_SEEN_SETTING.key]: true });
}

/** Renders the phone's component tree against the emulators. */
export async function launchApp({
  user,
  device = createFakeDeviceServices(),
  isFirstLaunch,
  configure,
}: LaunchOptions = {}) {
  await closeRunningApp?.();
  const network = await startNetworkProxy();
  const appName = randomUUID();
  const services = createDevServices({ ports: network.ports, device, appName });
  if (!isFirstLaunch) {
    await markWelcomeSeen(device);
  }
  await configure?.(services);
  if (user) {
    await services.auth.signInWithCustomToken(user.customToken);
  }

  // Updates come from real listeners at any time, so no `act` can wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const App = createApp(services);
  render(<App />);
  closeRunningApp = async () => {
    closeRunningApp = undefined;
    cleanup();
    await deleteApp(getApp(appName));
    await network.stop();
  };
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());

  return {
    services,
    device,
    network,
    /** Opens a screen without going through the screens before it. */
    async navigate<Name extends keyof RootRoutes>(
      name: Name,
      params?: RootRoutes[Name],
    ) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      act(() =>
        navigationRef.dispatch({
          type: 'NAVIGATE',
          payload: { name, params, pop: true },
        }),
      );
    },
  };
}
