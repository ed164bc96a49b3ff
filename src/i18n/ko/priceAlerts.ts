import type { priceAlerts as english } from '../en/priceAlerts';

export const priceAlerts: typeof english = {
  errors: {},
};
