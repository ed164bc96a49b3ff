import { randomUUID } from 'node:crypto';
import { createSeason } from '../../../domain/league/seasons';
import { getLeagueEntryId } from '../../../domain/league/types';
import { HOUR_MS } from '../../../domain/time/duration';
import { refreshLeague } from '../../../functions/src/league/refreshLeague';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

export const SEASON = createSeason(
  1,
  { firstDate: '2027-01-01', lastDate: '2027-03-31' },
  0,
);

/** Starts at 09:10 KST in an active season, refreshed with BTC at 100,000,000. */
export async function startLeagueExchange() {
  const exchange = await startHostedExchange();

  const join = (user: TestUser, alias: string) =>
    user.call('joinLeague', {
      idempotencyKey: randomUUID(),
      seasonId: SEASON.id,
      alias,
    });

  const setBtcPrice = (last: string) =>
    exchange.setDocument('tickers', {
      id: 'btc_krw',
      last,
      change24h: '0',
      change24hPct: '0',
      volume24h: '0',
      turnover24h: '0',
      sparkline: [],
      ts: 0,
    });

  exchange.clock.setTime(Date.parse('2027-01-08T09:10:00+09:00'));
  await exchange.setDocument('leagueSeasons', SEASON);
  await setBtcPrice('100000000');
  await refreshLeague(exchange.dependencies);

  return Object.assign(exchange, {
    join,
    setBtcPrice,
    async createEntrant(alias: string, balances: Record<string, string> = {}) {
      const user = await exchange.createUser({ balances });
      const entry = await join(user, alias);
      return { ...user, entryId: entry.id };
    },
    readEntry: ({ userId }: TestUser) =>
      exchange.readDocument(
        'leagueEntries',
        getLeagueEntryId(SEASON.id, userId),
      ),
    readLeaderboardRows: async () =>
      (await exchange.readDocument('leaderboards', SEASON.id))?.rows,
    runNextRefresh() {
      exchange.clock.advanceTime(HOUR_MS);
      return refreshLeague(exchange.dependencies);
    },
    endSeason() {
      exchange.clock.setTime(SEASON.endsAt);
      return refreshLeague(exchange.dependencies);
    },
  });
}
