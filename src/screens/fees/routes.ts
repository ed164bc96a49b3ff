import type { ScreenMap } from '../../navigation/screenMap';
import { FeePlanScreen } from './FeePlanScreen';

export type FeeRoutes = {
  FeePlan: undefined;
};

export const feesScreens: ScreenMap<FeeRoutes> = { FeePlan: FeePlanScreen };
