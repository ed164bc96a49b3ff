import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import { createPriceAlert } from '../support/createPriceAlert';
import { recordTrades } from '../support/recordTrades';
import { test } from './fixtures';

test('price alerts of a user', async ({ app, exchange, t, captureScreen }) => {
  await seedMarketHistory(exchange.dependencies, [
    'btc_krw',
    'eth_krw',
    'zil_krw',
  ]);
  const user = await exchange.createUser();
  await app.open(user);
  await app.navigate('PriceAlerts');
  await captureScreen('price-alerts-empty', t('priceAlerts.emptyTitle'));

  for (const [marketId, direction, price] of [
    ['btc_krw', 'above', '99750000'],
    ['btc_krw', 'below', '90000000'],
    ['eth_krw', 'above', '4410000'],
    ['zil_krw', 'below', '4.85'],
  ] as const) {
    await createPriceAlert(user, { marketId, direction, price });
  }
  await recordTrades(exchange, [['4410000', '1']], 'eth_krw');
  await captureScreen('price-alerts-list', t('priceAlerts.sections.fired'));

  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await app.pressControl(t('markets.addAlert'));
  await captureScreen(
    'price-alerts-sheet-empty',
    t('priceAlerts.prompts.empty'),
  );

  await app.pressControl('+5%');
  await captureScreen('price-alerts-sheet', '+5.00%');

  await app.pressControl(t('priceAlerts.create'));
  await captureScreen(
    'price-alerts-sheet-refused',
    t('priceAlerts.errors.price_alert_exists'),
  );
});

test('price alerts of a visitor', async ({ app, t, captureScreen }) => {
  await app.open();
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await app.pressControl(t('markets.addAlert'));
  await captureScreen(
    'price-alerts-sheet-signed-out',
    t('priceAlerts.signInMessage'),
  );
});
