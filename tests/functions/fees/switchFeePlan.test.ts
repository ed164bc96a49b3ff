import { HOUR_MS } from '../../../domain/time/duration';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });

function createUserWhoSwitched(hoursAgo: number) {
  const feePlanChangedAt = exchange.clock.now() - hoursAgo * HOUR_MS;
  return exchange.createUser({ feePlanChangedAt });
}

it('lets a new user switch at once', async () => {
  const user = await exchange.createUser();

  await user.call('switchFeePlan', { feePlanId: 'reward' });

  expect(await exchange.readDocument('users', user.userId)).toMatchObject({
    feePlanId: 'reward',
    feePlanChangedAt: expect.any(Number),
  });
});

it('refuses within 24 hours and names the end of the cooldown', async () => {
  const feePlanChangedAt = exchange.clock.now() - 2 * HOUR_MS;
  const user = await exchange.createUser({ feePlanChangedAt });

  await expect(
    user.call('switchFeePlan', { feePlanId: 'reward' }),
  ).rejects.toMatchObject({
    code: 'fee_plan_cooldown',
    details: { retryAt: feePlanChangedAt + 86_400_000 },
  });
});

it('allows another switch after 24 hours', async () => {
  const user = await createUserWhoSwitched(24);

  await expect(
    user.call('switchFeePlan', { feePlanId: 'reward' }),
  ).resolves.toEqual({ feePlanId: 'reward' });
});

it('does not restart the cooldown when a switch is retried', async () => {
  const user = await createUserWhoSwitched(2);
  const expectedUser = await exchange.readDocument('users', user.userId);

  await user.call('switchFeePlan', { feePlanId: 'low_fee' });

  expect(await exchange.readDocument('users', user.userId)).toEqual(
    expectedUser,
  );
});

it('refuses an unknown plan', async () => {
  const user = await exchange.createUser();

  await expect(
    user.call('switchFeePlan', { feePlanId: 'free' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

it('charges an open order its old rate and a later order the new one', async () => {
  const buyer = await exchange.createUser({ balances: { KRW: '2000000' } });
  const seller = await exchange.createUser({ balances: { BTC: '0.02' } });
  const buy = { side: 'buy', price: '95000000', qty: '0.01' } as const;
  const earlierOrder = await placeOrder(buyer, buy);
  await buyer.call('switchFeePlan', { feePlanId: 'reward' });
  const laterOrder = await placeOrder(buyer, buy);

  await placeOrder(seller, { ...buy, side: 'sell', qty: '0.02' });

  expect(await exchange.readDocument('orders', earlierOrder.id)).toMatchObject({
    feePaid: '475',
  });
  expect(await exchange.readDocument('orders', laterOrder.id)).toMatchObject({
    feePaid: '1425',
  });
});
