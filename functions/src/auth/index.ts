import type { authContract } from '../../../domain/auth/contract';
import type { ServerArea } from '../core/serverArea';
import { authorizeBiometricChange } from './authorizeBiometricChange';
import { changePassword } from './changePassword';
import { confirmMfaReplacement } from './confirmMfaReplacement';
import { deleteExpiredSessions } from './deleteExpiredSessions';
import { endSession } from './endSession';
import { extendSession } from './extendSession';
import { getSignInStep } from './getSignInStep';
import { mfaEnroll } from './mfaEnroll';
import { mfaVerify } from './mfaVerify';
import { redeemRecoveryCode } from './redeemRecoveryCode';
import { registerUser } from './registerUser';
import { revokeOtherSessions } from './revokeOtherSessions';
import { revokeOutdatedSessions } from './revokeOutdatedSessions';
import { revokeSession } from './revokeSession';
import { startMfaReplacement } from './startMfaReplacement';

export const authArea: ServerArea<typeof authContract> = {
  createHandlers: () => ({
    authorizeBiometricChange,
    changePassword,
    confirmMfaReplacement,
    endSession,
    extendSession,
    getSignInStep,
    mfaEnroll,
    mfaVerify,
    redeemRecoveryCode,
    registerUser,
    revokeOtherSessions,
    revokeSession,
    startMfaReplacement,
  }),
  schedules: {
    deleteExpiredSessions: { intervalMinutes: 1, run: deleteExpiredSessions },
    revokeOutdatedSessions: { intervalMinutes: 1, run: revokeOutdatedSessions },
  },
};
