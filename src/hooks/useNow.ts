import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import type { EpochMs } from '../../domain/time/duration';
import { useServices } from './useServices';

/** The device's time. Renders again each `intervalMs` while focused. */
export function useNow(intervalMs: number): EpochMs {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timer = setInterval(renderAgain, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isFocused]);
  return clock.now();
}
