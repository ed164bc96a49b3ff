import type { ScreenMap } from '../../navigation/screenMap';

export type PriceAlertRoutes = {
  PriceAlerts: undefined;
};

export const priceAlertsScreens: ScreenMap<PriceAlertRoutes> = {};
