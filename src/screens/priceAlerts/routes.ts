import type { ScreenMap } from '../../navigation/screenMap';
import { PriceAlertListScreen } from './PriceAlertListScreen';

export type PriceAlertRoutes = {
  PriceAlerts: undefined;
};

export const priceAlertsScreens: ScreenMap<PriceAlertRoutes> = {
  PriceAlerts: PriceAlertListScreen,
};
