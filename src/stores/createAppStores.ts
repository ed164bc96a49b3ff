import { createStore } from 'zustand/vanilla';
import type { AppServices } from '../services/types';
import { createDeviceSettingsStore } from './deviceSettingsStore';
import { createMarketDataStore } from './marketData/marketDataStore';
import { createSessionStore } from './sessionStore';

export type AppStores = ReturnType<typeof createAppStores>;

/** Private data is in none of these: it lives in the per-user query cache. */
export function createAppStores(services: AppServices) {
  const connectivity = createStore(() => ({ isOnline: true }));
  const deviceSettings = createDeviceSettingsStore(services.storage);
  const marketData = createMarketDataStore(services);
  const session = createSessionStore(services);

  /** A store whose saved state is unreadable starts with its defaults. */
  async function restoreSavedState() {
    await Promise.allSettled([
      deviceSettings.persist.rehydrate(),
      marketData.restoreSavedState(),
    ]);
  }

  /** Runs the stores until the returned function is called. */
  function start() {
    const stopFunctions = [
      services.connectivity.watchConnectivity(isOnline =>
        connectivity.setState({ isOnline }),
      ),
      marketData.start(),
      session.start(),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return {
    connectivity,
    deviceSettings,
    marketData,
    session,
    restoreSavedState,
    start,
  };
}
