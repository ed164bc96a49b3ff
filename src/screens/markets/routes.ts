import type { ScreenMap } from '../../navigation/screenMap';

export type MarketRoutes = {
  MarketDetail: { marketId: string };
};

export const marketsScreens: ScreenMap<MarketRoutes> = {};
