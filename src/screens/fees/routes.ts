import type { ScreenMap } from '../../navigation/screenMap';

export type FeeRoutes = {
  FeePlan: undefined;
};

export const feesScreens: ScreenMap<FeeRoutes> = {};
