import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange);

it('sets expiresAt 30 minutes after the call', async () => {
  const user = await exchange.createUser();

  const { expiresAt } = await user.call('extendSession', {});

  expect((expiresAt - exchange.clock.now()) / 60_000).toBeCloseTo(30, 0);
});

it('refuses a session that has been idle for 30 minutes', async () => {
  const user = await exchange.createUser();
  await user.call('extendSession', {});

  exchange.clock.advanceTime(30 * 60_000);

  await expect(user.call('extendSession', {})).rejects.toMatchObject({
    code: 'session_required',
  });
});
