import { calculateRetryDelayMs } from './calculateRetryDelayMs';
import type { Observer, Unsubscribe } from './databaseService';

/**
 * Reports each listener error to `observer`, and reopens the listener with
 * backoff. `session_required` is final, because an ended session never returns.
 */
export function watchWithRetry<Data>(
  watch: (observer: Observer<Data>) => Unsubscribe | undefined,
  observer: Observer<Data>,
): Unsubscribe {
  let unsubscribe: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function subscribe() {
    unsubscribe?.();
    unsubscribe = watch({
      onData(data) {
        retryCount = 0;
        observer.onData(data);
      },
      onError(error) {
        if (error.code !== 'session_required') {
          retryTimer = setTimeout(subscribe, calculateRetryDelayMs(retryCount));
          retryCount += 1;
        }
        observer.onError(error);
      },
    });
  }

  subscribe();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe?.();
  };
}
