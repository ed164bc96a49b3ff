import type { ScreenMap } from '../../navigation/screenMap';
import { MarketDetailScreen } from './MarketDetailScreen';

export type MarketRoutes = {
  MarketDetail: { marketId: string };
};

export const marketsScreens: ScreenMap<MarketRoutes> = {
  MarketDetail: MarketDetailScreen,
};
