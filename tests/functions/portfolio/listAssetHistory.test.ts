import { fundAccount } from '../../../dev/accounts/fundAccount';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange);

/** The buyer takes 0.01 BTC at 95,000,000 from the seller's resting order. */
async function arrangeTrade() {
  const seller = await exchange.createUser({ balances: { BTC: '0.05' } });
  const buyer = await exchange.createUser({ balances: { KRW: '1000000' } });
  const terms = { price: '95000000', qty: '0.01' };
  await placeOrder(seller, { ...terms, side: 'sell' });
  const buyOrder = await placeOrder(buyer, { ...terms, side: 'buy' });
  return { seller, buyer, buyOrder };
}

it('lists won changes newest first, with the running balance', async () => {
  const { buyer } = await arrangeTrade();

  const { items } = await buyer.call('listAssetHistory', { symbol: 'KRW' });

  expect(items).toMatchObject([
    { event: { type: 'buy' }, change: '-950665', totalAfter: '49335' },
    { event: { type: 'deposit' }, change: '1000000', totalAfter: '1000000' },
  ]);
});

it('leaves out the lock of an order, which changes no total', async () => {
  const { seller } = await arrangeTrade();

  const { items } = await seller.call('listAssetHistory', { symbol: 'BTC' });

  expect(items).toMatchObject([
    { event: { type: 'sell' }, change: '-0.01', totalAfter: '0.04' },
    { event: { type: 'deposit' }, change: '0.05', totalAfter: '0.05' },
  ]);
});

it('returns only the caller’s side of a trade', async () => {
  const { buyer, buyOrder } = await arrangeTrade();

  const { items } = await buyer.call('listAssetHistory', { symbol: 'BTC' });

  expect(items).toEqual([
    {
      event: {
        type: 'buy',
        orderId: buyOrder.id,
        marketId: 'btc_krw',
        price: '95000000',
        qty: '0.01',
      },
      change: '0.01',
      totalAfter: '0.01',
      sequence: expect.any(Number),
      createdAt: expect.any(Number),
    },
  ]);
});

it('continues after 30 items with no gap and no repeat', async () => {
  const user = await exchange.createUser();
  for (let index = 0; index < 32; index += 1) {
    await fundAccount(exchange.dependencies, user.userId, {
      balances: { KRW: '1' },
    });
  }

  const firstPage = await user.call('listAssetHistory', { symbol: 'KRW' });
  const lastPage = await user.call('listAssetHistory', {
    symbol: 'KRW',
    beforeSequence: firstPage.nextCursor,
  });

  expect(firstPage.items.at(-1)?.totalAfter).toBe('3');
  expect(lastPage.items.map(item => item.totalAfter)).toEqual(['2', '1']);
  expect(lastPage.nextCursor).toBeUndefined();
});

it('returns an empty page for an asset that the user never held', async () => {
  const user = await exchange.createUser();

  expect(await user.call('listAssetHistory', { symbol: 'ETH' })).toEqual({
    items: [],
  });
});
