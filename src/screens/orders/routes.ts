import type { ScreenMap } from '../../navigation/screenMap';

export type OrderRoutes = {
  OrderReceipt: { orderId: string };
};

export const ordersScreens: ScreenMap<OrderRoutes> = {};
