import type { ScreenMap } from '../../navigation/screenMap';
import { BankAccountChangeScreen } from './bank/BankAccountChangeScreen';
import { VerifiedBankAccountScreen } from './bank/VerifiedBankAccountScreen';
import { IdentityVerificationScreen } from './IdentityVerificationScreen';

export type KycRoutes = {
  IdentityVerification: undefined;
  BankAccount: undefined;
  BankAccountChange: undefined;
};

export const kycScreens: ScreenMap<KycRoutes> = {
  IdentityVerification: IdentityVerificationScreen,
  BankAccount: VerifiedBankAccountScreen,
  BankAccountChange: BankAccountChangeScreen,
};
