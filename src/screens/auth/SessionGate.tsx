import type { ReactNode } from 'react';
import { Column } from '../../components/Layout';
import { useBiometricLock, useSession } from '../../hooks/useSession';
import { LockScreen } from './session/LockScreen';
import { useActivityRecorder } from './session/useActivityRecorder';
import { useMailLanguageSync } from './session/useMailLanguageSync';
import { useSignOutToast } from './session/useSignOutToast';

/**
 * Wraps every screen and sheet, outside the navigation container. The lock
 * covers its children without unmounting them, so typed input survives.
 */
export function SessionGate({ children }: { children: ReactNode }) {
  const { isLocked } = useBiometricLock();
  const isRestoring = useSession(session => session.status === 'restoring');
  const isLockedAtLaunch = isLocked && isRestoring;
  const recordTouch = useActivityRecorder();
  useMailLanguageSync();
  useSignOutToast();

  return (
    <Column fill>
      <Column
        fill
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={recordTouch}
      >
        {!isLockedAtLaunch && children}
      </Column>
      {isLocked && <LockScreen />}
    </Column>
  );
}
