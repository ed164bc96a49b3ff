import type { ScreenMap } from '../../navigation/screenMap';
import { OrderReceiptScreen } from './OrderReceiptScreen';

export type OrderRoutes = {
  OrderReceipt: { orderId: string };
};

export const ordersScreens: ScreenMap<OrderRoutes> = {
  OrderReceipt: OrderReceiptScreen,
};
