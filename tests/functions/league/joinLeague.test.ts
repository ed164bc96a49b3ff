import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { SEASON, startLeagueExchange } from './startLeagueExchange';

const exchange = setUpHostedExchange(startLeagueExchange);

const REQUEST = {
  idempotencyKey: 'join-key-1',
  seasonId: SEASON.id,
  alias: 'moonrun',
};

it("starts an entry at the value of the user's holdings, with no rank", async () => {
  const user = await exchange.createUser({
    balances: { KRW: '500000', BTC: '0.01' },
  });

  const entry = await exchange.join(user, 'moonrun');

  expect(entry).toMatchObject({ startValueKrw: '1500000', returnPct: '0' });
  expect(entry.rank).toBeUndefined();
});

it.each([
  ['before the season starts', SEASON.startsAt - 60_000],
  ['when the season ends', SEASON.endsAt],
])('refuses %s', async (_, time) => {
  const user = await exchange.createUser();
  exchange.clock.setTime(time);

  await expect(exchange.join(user, 'moonrun')).rejects.toMatchObject({
    code: 'season_not_active',
  });
});

it('refuses an alias that differs from a taken one by case and width', async () => {
  await exchange.createEntrant('moonrun');

  await expect(exchange.createEntrant('ＭoonRUN')).rejects.toMatchObject({
    code: 'alias_taken',
  });
});

it('gives an alias to one of several concurrent joins', async () => {
  const users = await Promise.all([1, 2, 3].map(() => exchange.createUser()));

  const results = await Promise.all(
    users.map(user =>
      exchange.join(user, 'moonrun').then(
        () => 'joined',
        error => error.code,
      ),
    ),
  );

  expect(results.sort()).toEqual(['alias_taken', 'alias_taken', 'joined']);
});

it('refuses a second entry by the same user', async () => {
  const user = await exchange.createEntrant('moonrun');

  await expect(exchange.join(user, 'restart')).rejects.toMatchObject({
    code: 'league_already_joined',
  });
});

it('returns the first entry for a repeated idempotency key', async () => {
  const user = await exchange.createUser();
  const expectedEntry = await user.call('joinLeague', REQUEST);

  expect(await user.call('joinLeague', REQUEST)).toEqual(expectedEntry);
});

it('refuses a repeated idempotency key with another alias', async () => {
  const user = await exchange.createUser();
  await user.call('joinLeague', REQUEST);

  await expect(
    user.call('joinLeague', { ...REQUEST, alias: 'other' }),
  ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});
