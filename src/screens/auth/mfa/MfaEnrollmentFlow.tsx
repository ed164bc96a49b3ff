import { useState } from 'react';
import type { MfaEnrollment } from '../../../../domain/auth/types';
import { AuthenticatorStep } from './AuthenticatorStep';
import { RecoveryCodesStep } from './RecoveryCodesStep';

interface MfaEnrollmentFlowProps {
  enrollment: MfaEnrollment;
  /** Activates the secret, and resolves to its recovery codes. */
  confirmCode: (code: string) => Promise<string[]>;
  onDone: () => void;
}

/** The two steps of a first enrolment, a recovery and a replacement. */
export function MfaEnrollmentFlow({
  enrollment,
  confirmCode,
  onDone,
}: MfaEnrollmentFlowProps) {
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  return recoveryCodes ? (
    <RecoveryCodesStep recoveryCodes={recoveryCodes} onDone={onDone} />
  ) : (
    <AuthenticatorStep
      enrollment={enrollment}
      onSubmitCode={async code => setRecoveryCodes(await confirmCode(code))}
    />
  );
}
