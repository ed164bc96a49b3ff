import { placeOrder } from '../support/orderCommands';
import { test } from './fixtures';
import { seedActiveTrader } from './tradingData';

test('markets and market detail', async ({
  app,
  captureScreen,
  exchange,
  page,
  t,
}) => {
  const user = await seedActiveTrader(exchange);
  await placeOrder(user, { price: '94950000', qty: '0.002' });
  await app.open(user);
  await captureScreen('markets', '95,000,000');

  await app.pressControl(new RegExp(t('markets.sortBy')));
  await captureScreen('markets-sort', t('markets.sorts.gainers'));
  await app.pressControl(t('common.close'));
  await app.pressControl(t('markets.filters.favourites'), 'tab');
  await captureScreen('markets-no-favourites', t('markets.noFavouritesTitle'));
  await page.getByRole('searchbox').fill('qqq');
  await captureScreen('markets-no-results', t('markets.noResultsTitle'));
  await app.pressControl(t('markets.showAll'));

  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await app.pressControl(t('markets.addFavourite'));
  await captureScreen('market-detail', t('markets.book.title'));
  await page.mouse.move(160, 120);
  await page.mouse.wheel(0, 700);
  await captureScreen('market-book', t('markets.book.title'));
  await app.pressControl(t('markets.trades.title'), 'tab');
  await captureScreen('market-trades', t('markets.trades.time'));
  await app.pressControl(new RegExp(t('markets.myOrders')), 'tab');
  await captureScreen('market-orders', t('orders.limitPrice'));

  await app.setOnline(false);
  await captureScreen('market-detail-stale', t('common.reconnecting'));
  await app.pressControl(t('common.back'));
  await captureScreen('markets-stale', t('common.reconnecting'));
});

test('markets without data', async ({
  app,
  captureScreen,
  exchange,
  page,
  t,
}) => {
  await exchange.updateDocument('markets', 'btc_krw', { status: 'halted' });
  await app.setNetworkMode('cut');
  await app.open();
  await captureScreen('markets-loading', page.getByRole('progressbar'));
  await app.setOnline(false);
  await captureScreen('markets-offline', t('common.retry'));

  await app.setOnline(true);
  await captureScreen('markets-no-trades', t('markets.noTrades'));
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await captureScreen('market-halted', t('markets.haltedNotice'));
});

test('a market table whose listener fails', async ({
  app,
  captureScreen,
  exchange,
  page,
  t,
}) => {
  await app.open(await seedActiveTrader(exchange));
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await page.getByText(t('markets.book.bid', { symbol: 'BTC' })).waitFor();
  // Each later document listener fails just after its first snapshot.
  await page.evaluate(() => {
    const { database } = window.previewControls.services;
    const { watchDocument } = database;
    database.watchDocument = (collection, id, observer) =>
      watchDocument(collection, id, {
        ...observer,
        onData(data) {
          observer.onData(data);
          observer.onError(new Error('Injected listener error'));
        },
      });
  });

  await app.pressControl(t('markets.trades.title'), 'tab');
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await retryButton.evaluate(button =>
    button.scrollIntoView({ block: 'center' }),
  );
  await captureScreen('market-trades-error', retryButton);
});
