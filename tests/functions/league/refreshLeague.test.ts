import { addCompletedDeposit } from '../../../dev/league/completedDeposits';
import { MINUTE_MS } from '../../../domain/time/duration';
import { refreshLeague } from '../../../functions/src/league/refreshLeague';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { SEASON, startLeagueExchange } from './startLeagueExchange';

const exchange = setUpHostedExchange(startLeagueExchange);

function depositKrw({ userId }: TestUser, amount: string) {
  return addCompletedDeposit(exchange.dependencies, {
    userId,
    symbol: 'KRW',
    amount,
    valueKrw: amount,
  });
}

it('leaves a rank pending until the hour', async () => {
  const user = await exchange.createEntrant('moonrun');

  exchange.clock.advanceTime(45 * MINUTE_MS);
  await refreshLeague(exchange.dependencies);

  expect(await exchange.readEntry(user)).not.toHaveProperty('rank');
});

it('publishes the entries in order of return', async () => {
  await exchange.createEntrant('empty');
  await exchange.createEntrant('half', { KRW: '1000000', BTC: '0.01' });
  await exchange.createEntrant('coins', { BTC: '0.01' });
  await exchange.setBtcPrice('110000000');

  await exchange.runNextRefresh();

  expect(await exchange.readLeaderboardRows()).toEqual([
    { rank: 1, displayAlias: 'coins', returnPct: '10', isToppedUp: false },
    { rank: 2, displayAlias: 'half', returnPct: '5', isToppedUp: false },
    { rank: 3, displayAlias: 'empty', returnPct: '0', isToppedUp: false },
  ]);
});

it('counts only the deposits completed after joining', async () => {
  const user = await exchange.createUser();
  await depositKrw(user, '1000000');
  await exchange.join(user, 'moonrun');
  await depositKrw(user, '300000');

  await exchange.runNextRefresh();

  expect(await exchange.readEntry(user)).toMatchObject({
    startValueKrw: '1000000',
    netDepositsKrw: '300000',
    currentValueKrw: '1300000',
    returnPct: '0',
  });
});

it('gives the same figures when it runs again', async () => {
  const user = await exchange.createEntrant('moonrun');
  await depositKrw(user, '200000');
  await depositKrw(user, '50000');

  await exchange.runNextRefresh();
  await exchange.runNextRefresh();

  expect(await exchange.readEntry(user)).toMatchObject({
    startValueKrw: '200000',
    netDepositsKrw: '50000',
  });
});

it('ranks a topped-up entry and flags it to staff', async () => {
  const user = await exchange.createEntrant('moonrun', { KRW: '100000' });
  await depositKrw(user, '100001');

  await exchange.runNextRefresh();

  expect(await exchange.readEntry(user)).toMatchObject({
    rank: 1,
    isToppedUp: true,
    reviewState: 'pending',
  });
});

it('notifies a user of their first rank, and not every hour', async () => {
  const user = await exchange.createEntrant('moonrun');
  await exchange.runNextRefresh();
  await user.call('markInboxRead', {});

  await exchange.runNextRefresh();

  expect(await exchange.readDocuments('notifications')).toMatchObject([
    { isRead: true, event: { type: 'league_rank', rank: 1, isFinal: false } },
  ]);
});

describe('at the end of the season', () => {
  it('marks the season as ended', async () => {
    await exchange.endSeason();

    const season = await exchange.readDocument('leagueSeasons', SEASON.id);
    expect(season?.state).toBe('ended');
  });

  it('notifies each user of their final rank', async () => {
    await exchange.createEntrant('moonrun');
    await exchange.runNextRefresh();

    await exchange.endSeason();

    expect(await exchange.readDocuments('notifications')).toMatchObject([
      { event: { rank: 1, rankedCount: 1, isFinal: true } },
    ]);
  });

  it('freezes returns and ranks', async () => {
    await exchange.createEntrant('cash', { KRW: '1000000' });
    await exchange.createEntrant('coins', { BTC: '0.01' });
    await exchange.setBtcPrice('110000000');
    await exchange.endSeason();

    await exchange.setBtcPrice('50000000');
    await exchange.runNextRefresh();

    expect(await exchange.readLeaderboardRows()).toMatchObject([
      { displayAlias: 'coins', returnPct: '10' },
      { displayAlias: 'cash', returnPct: '0' },
    ]);
  });
});
