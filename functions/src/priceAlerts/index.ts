import type { priceAlertsContract } from '../../../domain/priceAlerts/contract';
import type { ServerArea } from '../core/serverArea';

export const priceAlertsArea: ServerArea<typeof priceAlertsContract> = {
  createHandlers: () => ({}),
};
