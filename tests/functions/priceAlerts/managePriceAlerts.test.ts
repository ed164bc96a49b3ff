import { createPriceAlert } from '../../support/createPriceAlert';
import { recordTrades } from '../../support/recordTrades';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { copyPriceAlert } from './copyPriceAlert';

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });
let user: TestUser;

beforeAll(async () => {
  await recordTrades(exchange, [['100', '1']]);
});

beforeEach(async () => {
  user = await exchange.createUser();
});

function readUserAlerts() {
  return exchange.readDocuments('priceAlerts', ['userId', '==', user.userId]);
}

describe('createPriceAlert', () => {
  it('stores an active alert for the caller', async () => {
    await createPriceAlert(user, { direction: 'below', price: '90.50' });

    expect(await readUserAlerts()).toMatchObject([
      {
        marketId: 'btc_krw',
        direction: 'below',
        price: '90.5',
        state: 'active',
      },
    ]);
  });

  it('accepts an alert on a market that has never traded', async () => {
    await createPriceAlert(user, { marketId: 'eth_krw' });

    expect(await readUserAlerts()).toHaveLength(1);
  });

  it('returns the first alert for a repeated idempotency key', async () => {
    const firstResponse = await createPriceAlert(user, {
      idempotencyKey: 'repeated-key',
    });

    expect(
      await createPriceAlert(user, { idempotencyKey: 'repeated-key' }),
    ).toEqual(firstResponse);
  });

  it('refuses an idempotency key that had another price', async () => {
    await createPriceAlert(user, { idempotencyKey: 'repeated-key' });

    await expect(
      createPriceAlert(user, { idempotencyKey: 'repeated-key', price: '120' }),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });

  it('refuses a second alert with the same condition', async () => {
    await createPriceAlert(user);

    await expect(createPriceAlert(user)).rejects.toMatchObject({
      code: 'price_alert_exists',
    });
  });

  it.each([
    [{ direction: 'above', price: '100' }, 'price_alert_already_reached'],
    [{ direction: 'below', price: '101' }, 'price_alert_already_reached'],
    [{ price: '110.000000001' }, 'price_alert_too_precise'],
    [{ price: '0' }, 'amount_not_positive'],
    [{ price: 'abc' }, 'invalid_request'],
    [{ marketId: 'unknown_krw' }, 'not_found'],
  ] as const)('refuses %j with %s', async (fields, code) => {
    await expect(createPriceAlert(user, fields)).rejects.toMatchObject({
      code,
    });
  });

  it('accepts one of two concurrent requests for the 100th alert', async () => {
    const { alertId } = await createPriceAlert(user);
    await copyPriceAlert(exchange, alertId, 98);

    const results = await Promise.allSettled([
      createPriceAlert(user, { price: '120' }),
      createPriceAlert(user, { price: '130' }),
    ]);

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([
      {
        reason: { code: 'price_alert_limit_reached', details: { limit: 100 } },
      },
    ]);
  });
});

describe('deletePriceAlert', () => {
  it("deletes the caller's alert", async () => {
    const { alertId } = await createPriceAlert(user);

    await user.call('deletePriceAlert', { alertId });

    expect(await readUserAlerts()).toEqual([]);
  });

  it("refuses another user's alert and keeps it", async () => {
    const { alertId } = await createPriceAlert(user);
    const otherUser = await exchange.createUser();

    await expect(
      otherUser.call('deletePriceAlert', { alertId }),
    ).rejects.toMatchObject({ code: 'not_found' });
    expect(await readUserAlerts()).toHaveLength(1);
  });
});
