import { useEffect, useReducer } from 'react';
import { SECOND_MS, type EpochMs } from '../../../domain/time/duration';
import { useServices } from '../../hooks/useServices';

/** Returns the time left until `endTime` as "14:59", or undefined after it. */
export function useCountdown(endTime: EpochMs | undefined): string | undefined {
  const { clock } = useServices();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.ceil(
    ((endTime ?? 0) - clock.now()) / SECOND_MS,
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning ? setInterval(renderAgain, SECOND_MS) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return isRunning ? `${minutes}:${seconds}` : undefined;
}
