import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import type { OrderType } from '../../domain/trading/types';
import { test } from './fixtures';
import { seedActiveTrader } from './tradingData';

test('order ticket', async ({ app, captureScreen, exchange, page, t }) => {
  async function enterAmount(label: string, amount: string) {
    await app.pressControl(new RegExp(`^${label}, `));
    await app.typeOnKeypad(amount);
  }
  async function selectOrderType(orderType: OrderType) {
    await app.pressControl(new RegExp(t('ticket.orderType')));
    await app.pressControl(t(`orders.types.${orderType}`), 'radio');
  }
  /** Only a short screen has a review step. */
  async function reviewOrder() {
    if (
      await page.getByRole('button', { name: t('ticket.review') }).isVisible()
    ) {
      await app.pressControl(t('ticket.review'));
    }
  }

  await app.open(await seedActiveTrader(exchange));
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await app.pressControl(t('orders.sides.buy'));
  await captureScreen('ticket-empty', t('common.max'));
  await app.typeOnKeypad('0.00001');
  await captureScreen('ticket-below-minimum', '0.00005264');
  await enterAmount(t('ticket.fields.qty'), '0.01');
  await enterAmount(t('ticket.fields.price'), '94000500');
  await captureScreen('ticket-off-tick', '1,000 KRW');
  await enterAmount(t('ticket.fields.price'), '94000000');
  await captureScreen('ticket-limit', '940,000');
  await reviewOrder();
  await captureScreen('ticket-review', '940,658');

  await app.setNetworkMode('requestsOnly');
  await app.pressControl(t('ticket.confirm.buy'));
  await captureScreen('ticket-unconfirmed', t('ticket.unconfirmedTitle'));
  await app.setNetworkMode('connected');
  await app.pressControl(t('common.retry'));
  await captureScreen('ticket-result-open', t('ticket.results.open'));
  await app.pressControl(t('common.done'));

  await app.pressControl(t('orders.sides.sell'));
  await app.pressControl('25%');
  await enterAmount(t('ticket.fields.price'), '99000000');
  await app.pressControl(new RegExp(t('ticket.orderType')));
  await captureScreen('ticket-types', t('ticket.typeDescriptions.limit'));
  await app.pressControl(t('orders.types.oco'), 'radio');
  await enterAmount(t('ticket.fields.stopPrice'), '92000000');
  await enterAmount(t('ticket.fields.stopLimitPrice'), '81000000');
  await captureScreen('ticket-oco', '81,000,000');
  await reviewOrder();
  await app.pressControl(t('ticket.confirm.sell'));
  await captureScreen('ticket-price-warning', t('ticket.warning.title'));
  await app.pressControl(t('ticket.editOrder'));
  await selectOrderType('market');
  await captureScreen('ticket-market', '5%');
  await reviewOrder();
  await app.pressControl(t('ticket.confirm.sell'));
  await captureScreen('ticket-result-filled', t('ticket.results.filled'));
  await app.pressControl(t('ticket.viewReceipt'));
  await captureScreen('order-receipt-sell', t('orders.receipt.settlement'));
});

test('order ticket of a user who cannot trade', async ({
  app,
  captureScreen,
  exchange,
  t,
}) => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  await app.open(await exchange.createUser({ kycState: 'none' }));
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await app.pressControl(t('orders.sides.buy'));
  await captureScreen('ticket-unverified', t('ticket.blocks.identity'));
});
