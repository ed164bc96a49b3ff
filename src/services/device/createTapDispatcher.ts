import type { NotificationData } from './notificationTypes';

type TapListener = (data: NotificationData) => void;

/** Delivers notification taps, and keeps the latest until a listener exists. */
export function createTapDispatcher() {
  const listeners = new Set<TapListener>();
  let pendingTap: NotificationData | undefined;

  function dispatchTap(data: NotificationData): void {
    pendingTap = listeners.size === 0 ? data : undefined;
    listeners.forEach(listener => listener(data));
  }

  function watchTaps(listener: TapListener): () => void {
    listeners.add(listener);
    if (pendingTap) {
      dispatchTap(pendingTap);
    }
    return () => listeners.delete(listener);
  }

  return { dispatchTap, watchTaps };
}
