import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/auth/sessionPolicy';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/duration';
import { useServices } from '../hooks/useServices';
import { showSignOutNotice } from './signOutNotice';
import { useSignOut } from './useSignOut';

const INPUT_EVENTS = ['pointerdown', 'keydown', 'wheel'];
const EXTENSION_INTERVAL_MS = MINUTE_MS;

/** Polls the clock, because one long timer pauses while a computer sleeps. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** User input extends the server's session; its absence ends the session. */
export function useIdleSignOut(): void {
  const { callFunction } = useServices();
  const { mutate: signOut } = useSignOut();
  const { mutate: extendSession } = useMutation({
    mutationFn: () => callFunction('extendSession', {}),
  });

  useEffect(() => {
    let lastInputAt = Date.now();
    let lastExtendedAt = 0;
    const isIdle = () => Date.now() - lastInputAt >= SESSION_IDLE_TIMEOUT_MS;

    function recordInput() {
      if (isIdle()) {
        return;
      }
      lastInputAt = Date.now();
      if (lastInputAt - lastExtendedAt >= EXTENSION_INTERVAL_MS) {
        lastExtendedAt = lastInputAt;
        extendSession();
      }
    }

    const timer = setInterval(() => {
      if (isIdle()) {
        clearInterval(timer);
        showSignOutNotice(
          'You were signed out after 30 minutes of inactivity.',
        );
        signOut();
      }
    }, CHECK_INTERVAL_MS);
    INPUT_EVENTS.forEach(type => window.addEventListener(type, recordInput));

    return () => {
      clearInterval(timer);
      INPUT_EVENTS.forEach(type =>
        window.removeEventListener(type, recordInput),
      );
    };
  }, [extendSession, signOut]);
}
