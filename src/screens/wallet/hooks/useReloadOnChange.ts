import { useEffect, useRef } from 'react';

/** Keeps a paged list current: reloads it when a live value has changed. */
export function useReloadOnChange(
  liveValue: unknown,
  reload: () => unknown,
): void {
  const previousValue = useRef(liveValue);
  useEffect(() => {
    if (
      previousValue.current !== undefined &&
      previousValue.current !== liveValue
    ) {
      reload();
    }
    previousValue.current = liveValue;
  }, [liveValue, reload]);
}
