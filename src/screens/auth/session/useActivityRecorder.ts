import { useEffect } from 'react';
import { useStores } from '../../../hooks/useStores';
import { navigationRef } from '../../../navigation/navigationRef';

/** Returns a responder handler that records a touch without claiming it. */
export function useActivityRecorder(): () => false {
  const { recordActivity } = useStores().session;

  // A screen reader navigates without touching the screen.
  useEffect(
    () => navigationRef.addListener('state', recordActivity),
    [recordActivity],
  );

  return () => {
    recordActivity();
    return false;
  };
}
