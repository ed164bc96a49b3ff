import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../../domain/time/duration';
import type { AppServices } from '../../services/types';
import type { MarketDataState } from './marketDataState';
import { MarketFeed } from './MarketFeed';

/** A cache: a release that changes `MarketDataState` takes a new key. */
const STORAGE_KEY = 'marketData.v1';
const SAVE_INTERVAL_MS = 10 * SECOND_MS;

/** The next screen may ask for prices only after it has loaded the user. */
export const FEED_RELEASE_DELAY_MS = 2 * SECOND_MS;

/** Runs the feed while the app is in the foreground and a screen needs it. */
export function createMarketDataStore(services: AppServices) {
  const { appState, clock, connectivity, database, storage } = services;
  const store = createStore<MarketDataState>(() => ({
    assets: {},
    markets: {},
    feePlans: {},
    tickers: {},
    feedState: 'connecting',
  }));
  const feed = new MarketFeed(services, publishState);
  let consumerCount = 0;
  let isInBackground = false;
  let isOnline = true;
  let isRunning = false;
  let savedAt = 0;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function saveState() {
    const { feedState, ...savedState } = store.getState();
    savedAt = clock.now();
    void storage.setItem(STORAGE_KEY, JSON.stringify(savedState));
  }

  function publishState(update: Partial<MarketDataState>) {
    const previousFeedState = store.getState().feedState;
    // A restarted feed sends every document again; equal ones render nothing.
    store.setState(state => replaceEqualDeep(state, { ...state, ...update }));
    if (
      store.getState().feedState !== previousFeedState ||
      clock.now() - savedAt >= SAVE_INTERVAL_MS
    ) {
      saveState();
    }
  }

  function startFeed() {
    if (isOnline) {
      feed.start();
    } else {
      feed.markStale();
    }
  }

  function updateFeed() {
    const shouldRun = consumerCount > 0 && !isInBackground;
    if (shouldRun === isRunning) {
      return;
    }
    isRunning = shouldRun;
    if (shouldRun) {
      startFeed();
    } else {
      feed.stop();
      publishState({ feedState: 'connecting' });
    }
  }

  async function reconnect() {
    await database.reconnect();
    if (isRunning) {
      startFeed();
    }
  }

  /** Keeps the feed running until the returned function is called. */
  function retainFeed() {
    consumerCount += 1;
    updateFeed();
    return () => {
      consumerCount -= 1;
      // Deferred, so that moving between two screens keeps the listeners.
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(updateFeed, FEED_RELEASE_DELAY_MS);
    };
  }

  /** Follows the device until the returned function is called. */
  function start() {
    const unwatchAppState = appState.watchAppState(activity => {
      const wasInBackground = isInBackground;
      isInBackground = activity === 'background';
      if (wasInBackground && !isInBackground) {
        void database.reconnect();
      }
      updateFeed();
    });
    const unwatchConnectivity = connectivity.watchConnectivity(isNowOnline => {
      if (isNowOnline !== isOnline) {
        isOnline = isNowOnline;
        void reconnect();
      }
    });
    return () => {
      unwatchAppState();
      unwatchConnectivity();
      // The screens release the feed after this, and no other screen follows.
      setTimeout(updateFeed);
    };
  }

  async function restoreSavedState() {
    store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  }

  return { ...store, start, retainFeed, reconnect, restoreSavedState };
}
