import type { priceAlertsContract } from '../../../domain/priceAlerts/contract';
import type { ServerArea } from '../core/serverArea';
import { createPriceAlert } from './createPriceAlert';
import { deletePriceAlert } from './deletePriceAlert';
import { firePriceAlerts, retryPriceCrossings } from './firePriceAlerts';

export const priceAlertsArea: ServerArea<typeof priceAlertsContract> = {
  createHandlers: () => ({ createPriceAlert, deletePriceAlert }),
  creationTriggers: {
    firePriceAlerts: { collection: 'priceCrossings', run: firePriceAlerts },
  },
  schedules: {
    retryPriceCrossings: { intervalMinutes: 1, run: retryPriceCrossings },
  },
};
