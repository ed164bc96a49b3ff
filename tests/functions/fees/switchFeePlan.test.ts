import { HOUR_MS } from '../../../domain/time/duration';
import {
  startHostedExchange,
  type HostedExchange,
} from '../../support/startHostedExchange';

let exchange: HostedExchange;

beforeAll(async () => {
  exchange = await startHostedExchange();
});

afterAll(() => exchange.stop());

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
