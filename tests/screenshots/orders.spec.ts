import { test } from './fixtures';
import { seedActiveTrader } from './tradingData';

test('orders', async ({ app, captureScreen, exchange, page, t }) => {
  await app.open(await seedActiveTrader(exchange));
  await app.pressControl(t('common.tabs.Orders'), 'tab');
  await captureScreen('orders-open', t('orders.cancelAll.label'));

  await app.pressControl(new RegExp(t('orders.states.partially_filled')));
  await captureScreen('order-receipt', t('orders.receipt.settlement'));
  await page.mouse.wheel(0, 900);
  await captureScreen('order-receipt-fills', t('orders.receipt.fills'));
  await app.pressControl(t('orders.amend'));
  await captureScreen('ticket-amend', t('common.max'));
  await page
    .getByRole('button', { name: t('common.dismiss') })
    .click({ position: { x: 8, y: 8 } });
  await app.pressControl(t('common.back'));

  await app.pressControl(t('orders.cancelAll.label'));
  await captureScreen('orders-cancel-all', t('orders.cancelAll.title'));
  await page.getByRole('dialog').getByRole('button', { name: /\d/ }).click();
  await page.getByRole('alert').click();
  await captureScreen('orders-empty', t('orders.noOpenTitle'));

  await app.pressControl(t('orders.tabs.history'), 'tab');
  await captureScreen('orders-history', t('orders.states.cancelled'));
  await app.pressControl(t('orders.filter.title'));
  await app.pressControl(t('orders.filter.periods.week'));
  await captureScreen('orders-filter', t('orders.filter.period'));
});
