import {
  firePriceAlerts,
  retryPriceCrossings,
} from '../../../functions/src/priceAlerts/firePriceAlerts';
import { createPriceAlert } from '../../support/createPriceAlert';
import { recordTrades } from '../../support/recordTrades';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { copyPriceAlert } from './copyPriceAlert';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
  await recordBatch('100');
});

function recordBatch(...prices: string[]) {
  return recordTrades(
    exchange,
    prices.map(price => [price, '1']),
  );
}

/** Runs what the creation trigger runs, which a hosted exchange lacks. */
async function runTriggers() {
  for (const crossing of await exchange.readDocuments('priceCrossings')) {
    await firePriceAlerts(crossing.id, exchange.dependencies);
  }
}

async function readNotifiedPrices() {
  const notifications = await exchange.readDocuments('notifications');
  return notifications
    .flatMap(({ event }) =>
      event.type === 'price_alert' ? [event.targetPrice] : [],
    )
    .sort();
}

it("notifies the owner of a trade at exactly the alert's price", async () => {
  const { alertId } = await createPriceAlert(user, { price: '110' });

  await recordBatch('110');
  await runTriggers();

  expect(await exchange.readDocuments('notifications')).toMatchObject([
    {
      userId: user.userId,
      event: {
        type: 'price_alert',
        alertId,
        marketId: 'btc_krw',
        direction: 'above',
        targetPrice: '110',
      },
    },
  ]);
});

it('fires the alerts that a batch touches before the price returns', async () => {
  await createPriceAlert(user, { price: '110' });
  await createPriceAlert(user, { price: '120' });
  await createPriceAlert(user, { direction: 'below', price: '95' });

  await recordBatch('115', '94', '100');
  await runTriggers();

  expect(await readNotifiedPrices()).toEqual(['110', '95']);
});

it('fires a farther alert on a later trade', async () => {
  await createPriceAlert(user, { price: '110' });
  await createPriceAlert(user, { price: '120' });
  await recordBatch('110');
  await runTriggers();

  await recordBatch('120');
  await runTriggers();

  expect(await readNotifiedPrices()).toEqual(['110', '120']);
});

it('fires an alert once when two crossings reach it', async () => {
  await createPriceAlert(user, { price: '110' });
  await recordBatch('110');
  await recordBatch('111');
  await firePriceAlerts('btc_krw_1', exchange.dependencies);
  const expectedNotifications = await exchange.readDocuments('notifications');

  exchange.clock.advanceTime(1000);
  await firePriceAlerts('btc_krw_2', exchange.dependencies);

  expect(expectedNotifications).toHaveLength(1);
  expect(await exchange.readDocuments('notifications')).toEqual(
    expectedNotifications,
  );
});

it('does not fire an alert that was created after the crossing', async () => {
  await createPriceAlert(user, { price: '110' });
  await recordBatch('115', '100');
  await createPriceAlert(user, { price: '105' });

  await runTriggers();

  expect(await readNotifiedPrices()).toEqual(['110']);
});

it('does not fire a deleted alert', async () => {
  await user.call(
    'deletePriceAlert',
    await createPriceAlert(user, { price: '110' }),
  );

  await recordBatch('110');
  await runTriggers();

  expect(await readNotifiedPrices()).toEqual([]);
});

it('records no crossing for trades that reach no alert', async () => {
  await createPriceAlert(user, { price: '110' });
  await createPriceAlert(user, { direction: 'below', price: '90' });

  await recordBatch('109', '91');

  expect(await exchange.readDocuments('priceCrossings')).toEqual([]);
});

it('records no crossing at the price of an alert that has fired', async () => {
  await createPriceAlert(user, { price: '110' });
  await recordBatch('110');
  await runTriggers();

  await recordBatch('100', '115');

  expect(await exchange.readDocuments('priceCrossings')).toEqual([]);
});

it('fires a burst of 600 alerts from one crossing', async () => {
  const { alertId } = await createPriceAlert(user, { price: '110' });
  await copyPriceAlert(exchange, alertId, 599);
  await recordBatch('110');

  await firePriceAlerts('btc_krw_1', exchange.dependencies);

  expect(await readNotifiedPrices()).toHaveLength(600);
});

it('fires from the schedule when the trigger was lost', async () => {
  await createPriceAlert(user, { price: '110' });
  await recordBatch('110');

  exchange.clock.advanceTime(60_000);
  await retryPriceCrossings(exchange.dependencies);

  expect(await readNotifiedPrices()).toEqual(['110']);
});
