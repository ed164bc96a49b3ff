import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/auth/sessionPolicy';
import {
  MINUTE_MS,
  SECOND_MS,
  type EpochMs,
} from '../../../domain/time/duration';
import type { AppServices } from '../../services/types';

const STORAGE_KEY = 'lastActivityAt';
const MIN_SAVE_INTERVAL_MS = SECOND_MS;
const MIN_EXTENSION_INTERVAL_MS = MINUTE_MS;

/** Remembers the time of the user's last input, across restarts. */
export function createActivityTracker({
  storage,
  clock,
}: Pick<AppServices, 'storage' | 'clock'>) {
  let lastActivityAt = clock.now();
  let lastExtensionAt = 0;

  function saveActivityTime(time: EpochMs) {
    lastActivityAt = time;
    // After a failed write the stored time is older, which only signs out sooner.
    storage.setItem(STORAGE_KEY, String(time)).catch(() => undefined);
  }

  return {
    async restoreActivityTime() {
      const storedTime = await storage.getItem(STORAGE_KEY).catch(() => '0');
      lastActivityAt = Number(storedTime ?? lastActivityAt);
    },

    isIdle: () => clock.now() - lastActivityAt >= SESSION_IDLE_TIMEOUT_MS,

    /** The server has just set the session's expiry. */
    recordSignIn() {
      saveActivityTime(clock.now());
      lastExtensionAt = lastActivityAt;
    },

    /** A restart then finishes a sign-out that was interrupted. */
    recordSignOut: () => saveActivityTime(0),

    recordActivity() {
      if (Math.abs(clock.now() - lastActivityAt) >= MIN_SAVE_INTERVAL_MS) {
        saveActivityTime(clock.now());
      }
    },

    /** True if the server has not heard of the last input, once a minute. */
    isExtensionDue: () =>
      lastActivityAt > lastExtensionAt &&
      clock.now() - lastExtensionAt >= MIN_EXTENSION_INTERVAL_MS,

    recordExtension() {
      lastExtensionAt = clock.now();
    },
  };
}
