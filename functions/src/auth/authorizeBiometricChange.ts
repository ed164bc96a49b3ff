import type { CallHandler } from '../core/serverArea';
import { runTransaction } from '../core/transaction';
import { prepareSecurityMail } from './securityMail';
import { verifyActionCode } from './verifyActionCode';

/** The setting lives on the device; the server checks the code and mails. */
export const authorizeBiometricChange: CallHandler<
  'authorizeBiometricChange'
> = async ({ isEnabled, mfaCode }, context) => {
  await verifyActionCode(context, mfaCode);
  return runTransaction(context, async scope => {
    const { user, session } = context.caller;
    const sendSecurityMail = await prepareSecurityMail(scope, user);
    sendSecurityMail({
      type: isEnabled
        ? 'biometric_unlock_enabled'
        : 'biometric_unlock_disabled',
      deviceName: session.deviceName,
    });
    return {};
  });
};
