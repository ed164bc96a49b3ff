import { useCallFunction } from '../../hooks/useCallFunction';
import { useServices } from '../../hooks/useServices';
import { useDeviceName } from './useDeviceName';

/**
 * Returns a function that exchanges an MFA code for a session. It resolves to
 * the new recovery codes, of which there are none except after an enrolment.
 */
export function useOpenSession(): (code: string) => Promise<string[]> {
  const { auth } = useServices();
  const callFunction = useCallFunction();
  const deviceName = useDeviceName();

  return async code => {
    const { customToken, recoveryCodes = [] } = await callFunction(
      'mfaVerify',
      { code, deviceName },
    );
    await auth.signInWithCustomToken(customToken);
    return recoveryCodes;
  };
}
