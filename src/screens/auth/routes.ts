import type { ScreenMap } from '../../navigation/screenMap';
import { AccountReadyScreen } from './AccountReadyScreen';
import { ConsentScreen } from './ConsentScreen';
import { MfaRecoveryScreen } from './mfa/MfaRecoveryScreen';
import { MfaSetupScreen } from './mfa/MfaSetupScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './welcome/WelcomeScreen';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
  Consent: undefined;
  MfaSetup: { isNewAccount: boolean } | undefined;
  MfaRecovery: undefined;
  AccountReady: undefined;
};

export const authScreens: ScreenMap<AuthRoutes> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  PasswordReset: PasswordResetScreen,
  Consent: ConsentScreen,
  MfaSetup: MfaSetupScreen,
  MfaRecovery: MfaRecoveryScreen,
  AccountReady: AccountReadyScreen,
};
