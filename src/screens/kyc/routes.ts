import type { ScreenMap } from '../../navigation/screenMap';

export type KycRoutes = {
  IdentityVerification: undefined;
  BankAccount: undefined;
};

export const kycScreens: ScreenMap<KycRoutes> = {};
