import {
  createCancelCommand,
  createPlaceCommand,
  placeOrder,
} from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const UNKNOWN_CANCEL = createCancelCommand({
  id: 'unknown',
  marketId: 'btc_krw',
});

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ balances: { KRW: '10000000' } });
});

function sendUnknownCancels(count: number) {
  return user.call('executeOrderCommands', {
    commands: Array(count).fill(UNKNOWN_CANCEL),
  });
}

it.each<[object, string]>([
  [{ price: '9.5e7' }, 'invalid_request'],
  [{ price: 95000000 }, 'invalid_request'],
  [{ qty: '-0.01' }, 'invalid_request'],
  [{ qty: '0' }, 'amount_not_positive'],
  [{ qty: '1'.repeat(33) }, 'decimal_too_long'],
  [{ qty: undefined }, 'invalid_request'],
  [{ marketId: 'btc_krw/orders' }, 'invalid_request'],
  [{ marketId: 'unknown_krw' }, 'not_found'],
  [{ userId: 'another' }, 'invalid_request'],
  [{ total: '10000' }, 'invalid_request'],
  [{ orderType: 'market', total: '10000', qty: '1' }, 'invalid_request'],
  [{ orderType: 'market', total: '10000.5' }, 'invalid_request'],
  [{ stopPrice: '96000000' }, 'invalid_request'],
  [{ orderType: 'stop_limit' }, 'invalid_request'],
  [{ orderType: 'oco', side: 'sell', stopPrice: '1000' }, 'invalid_request'],
  [
    { orderType: 'oco', stopPrice: '1000', stopLimitPrice: '1000' },
    'invalid_request',
  ],
])('refuses %j with %s, and stores no order', async (terms, code) => {
  await expect(placeOrder(user, terms)).rejects.toMatchObject({ code });

  expect(
    await exchange.readDocuments('orders', ['userId', '==', user.userId]),
  ).toEqual([]);
});

it('rejects the largest decimals as above the maximum', async () => {
  const order = await placeOrder(user, {
    price: `${'9'.repeat(29)}000`,
    qty: '9'.repeat(32),
  });

  expect(order.rejectReason).toBe('order_above_maximum');
});

it('stores amounts without trailing zeros', async () => {
  const order = await placeOrder(user, { price: '95000000.0', qty: '0.0100' });

  expect(order).toMatchObject({ price: '95000000', qty: '0.01' });
});

it('runs the other commands of a call when one is refused', async () => {
  const { results } = await user.call('executeOrderCommands', {
    commands: [
      UNKNOWN_CANCEL,
      createPlaceCommand({ marketId: 'eth_krw' }),
      createPlaceCommand(),
    ],
  });

  expect(results).toMatchObject([
    { errorCode: 'not_found' },
    { order: { marketId: 'eth_krw', state: 'open' } },
    { order: { marketId: 'btc_krw', state: 'open' } },
  ]);
});

it('refuses 51 commands in one call', async () => {
  await expect(sendUnknownCancels(51)).rejects.toMatchObject({
    code: 'too_many_commands',
  });
});

it('refuses command 1,201 of a minute', async () => {
  await Promise.all(Array.from({ length: 24 }, () => sendUnknownCancels(50)));

  await expect(placeOrder(user)).rejects.toMatchObject({
    code: 'order_rate_limit',
  });
});
