import { randomUUID } from 'node:crypto';
import type { RequestOf } from '../../domain/contract';
import type { TestUser } from './TestExchange';

/** Sets an alert above 110 won on BTC, unless `fields` say otherwise. */
export function createPriceAlert(
  user: TestUser,
  fields: Partial<RequestOf<'createPriceAlert'>> = {},
) {
  return user.call('createPriceAlert', {
    idempotencyKey: randomUUID(),
    marketId: 'btc_krw',
    direction: 'above',
    price: '110',
    ...fields,
  });
}
