import type { LeagueSeason } from '../../domain/league/types';
import { queryUserBalances } from '../../domain/ledger/queries';
import { queryTickers } from '../../domain/marketData/queries';
import { Decimal } from '../../domain/money/decimal';
import {
  getLastPrices,
  valuePortfolio,
} from '../../domain/portfolio/valuation';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { readQuery } from '../../functions/src/core/firestore';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { getAliasId } from '../../functions/src/league/aliasId';
import { refreshLeague } from '../../functions/src/league/refreshLeague';
import { TEST_LOGINS } from '../accounts/testLogins';
import { createLeagueEntry } from './createLeagueEntry';
import { createRelativeSeason } from './createRelativeSeason';
import { createSampleEntrants, type Entrant } from './createSampleEntrants';

/** Stores an entry whose start value gives the entrant's return today. */
async function addEntry(
  dependencies: ServerDependencies,
  season: LeagueSeason,
  { userId, alias, returnPct, depositKrw = '0' }: Entrant,
): Promise<void> {
  const { totalValueKrw } = valuePortfolio(
    await readQuery(dependencies, queryUserBalances(userId)),
    getLastPrices(await readQuery(dependencies, queryTickers())),
  );
  const growthFactor = Decimal.div(returnPct, 100).plus(1);
  const entry = createLeagueEntry({
    seasonId: season.id,
    userId,
    displayAlias: alias,
    joinedAt: season.startsAt,
    joinValueKrw: Decimal.sub(totalValueKrw, depositKrw)
      .div(growthFactor)
      .toFixed(0),
  });
  await runTransaction(dependencies, scope => {
    setDocument(scope, 'leagueAliases', { id: getAliasId(season.id, alias) });
    setDocument(scope, 'leagueEntries', entry);
  });
}

/**
 * Adds an ended, an active and an upcoming season with ranked sample entrants.
 * `memberId` has entered the first two; the other test logins can still join.
 */
export async function seedLeague(
  dependencies: ServerDependencies,
  memberId: string = TEST_LOGINS.secondTrader.id,
): Promise<void> {
  const endedSeason = createRelativeSeason(1, -60, -8);
  const activeSeason = createRelativeSeason(2, -7, 82);
  const upcomingSeason = createRelativeSeason(3, 83, 172);

  const entrants = [
    ...(await createSampleEntrants(dependencies)),
    { userId: memberId, alias: 'test_trader', returnPct: '8.42' },
  ];
  const pastEntrants = entrants
    .filter(entrant => !entrant.depositKrw)
    .map((entrant, index) => ({
      ...entrant,
      returnPct: Decimal.mul('3.17', index - 3).toFixed(),
    }));
  await Promise.all([
    ...pastEntrants.map(entrant =>
      addEntry(dependencies, endedSeason, entrant),
    ),
    ...entrants.map(entrant => addEntry(dependencies, activeSeason, entrant)),
  ]);
  await runTransaction(dependencies, scope => {
    for (const season of [endedSeason, activeSeason, upcomingSeason]) {
      setDocument(scope, 'leagueSeasons', season);
    }
  });
  await refreshLeague(dependencies);
}
