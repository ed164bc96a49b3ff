import { randomUUID } from 'node:crypto';
import { readDepositRoute } from '../../../dev/transfers/depositEvents';
import { seedCustody } from '../../../dev/transfers/seedCustody';
import { checkThresholds } from '../../../functions/src/monitoring/checkThresholds';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startTransferExchange } from '../transfers/transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20));

async function runChecks() {
  await checkThresholds(exchange.dependencies);
  const { items } = await exchange.staff.call('listAlerts', { state: 'open' });
  return items.map(alert => alert.condition);
}

it('raises no alert after the dev seed', async () => {
  await exchange.createUser({ balances: { KRW: '1000000', BTC: '10' } });

  await seedCustody(exchange.dependencies);

  expect(await runChecks()).toEqual([]);
});

describe('an address pool', () => {
  it('is not low with 20 addresses', async () => {
    expect(await runChecks()).toEqual([]);
  });

  it('is low with 19 addresses', async () => {
    await readDepositRoute(exchange.dependencies, 'user1', 'BTC');

    expect(await runChecks()).toEqual([
      {
        type: 'address_pool_low',
        pools: [{ network: 'bitcoin', availableCount: 19 }],
      },
    ]);
  });
});

describe('cold storage', () => {
  function recordHolding(hot: string, cold: string) {
    return exchange.staff.call('recordHolding', { symbol: 'BTC', hot, cold });
  }

  it('raises no alert at exactly 80%', async () => {
    await recordHolding('2', '8');

    expect(await runChecks()).toEqual([]);
  });

  it('raises an alert below 80%', async () => {
    await recordHolding('2.001', '7.999');

    expect(await runChecks()).toEqual([
      { type: 'cold_storage_low', coldStoragePct: '79.99' },
    ]);
  });

  it('clears its alert when it recovers', async () => {
    await recordHolding('5', '5');
    await runChecks();

    await recordHolding('1', '9');

    expect(await runChecks()).toEqual([]);
  });
});

describe('MFA lockouts', () => {
  async function recordLockouts(...userIds: string[]) {
    for (const userId of userIds) {
      await exchange.setDocument('mfaLockouts', {
        id: randomUUID(),
        userId,
        purpose: 'signIn',
        createdAt: exchange.clock.now(),
      });
    }
  }

  async function resolveLockoutAlert() {
    await recordLockouts('user1', 'user1', 'user1');
    await runChecks();
    await exchange.staff.call('resolveAlert', {
      alertId: 'mfa_lockouts_user1',
      reason: 'Called the customer',
    });
  }

  it('raise no alert at two for each user', async () => {
    await recordLockouts('user1', 'user1', 'user2', 'user2');

    expect(await runChecks()).toEqual([]);
  });

  it('raise an alert at three for one user', async () => {
    await recordLockouts('user1', 'user1', 'user1');

    expect(await runChecks()).toEqual([
      { type: 'mfa_lockouts', userId: 'user1', lockoutCount: 3 },
    ]);
  });

  it('do not count after 24 hours', async () => {
    await recordLockouts('user1', 'user1');
    exchange.clock.advanceTime(86_400_000);
    await recordLockouts('user1');

    expect(await runChecks()).toEqual([]);
  });

  it('do not reopen a resolved alert', async () => {
    await resolveLockoutAlert();

    expect(await runChecks()).toEqual([]);
  });

  it('reopen a resolved alert after another lockout', async () => {
    await resolveLockoutAlert();

    await recordLockouts('user1');

    expect(await runChecks()).toMatchObject([{ lockoutCount: 4 }]);
  });
});
