import assert from 'node:assert';
import { createLeagueEntry } from '../../../dev/league/createLeagueEntry';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/duration';
import {
  runTransaction,
  setDocument,
} from '../../../functions/src/core/transaction';
import { eraseLeagueAliases } from '../../../functions/src/league/eraseLeagueAliases';
import { refreshLeague } from '../../../functions/src/league/refreshLeague';
import {
  acquireLease,
  writeUnderLease,
} from '../../../functions/src/league/refreshLease';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { SEASON, startLeagueExchange } from './startLeagueExchange';

const exchange = setUpHostedExchange(startLeagueExchange);

/** Starts the next hour's refresh and leaves it unfinished. */
async function startRefresh() {
  exchange.clock.advanceTime(HOUR_MS);
  const lease = await acquireLease(exchange.dependencies, SEASON.id);
  assert(lease);
  return lease;
}

it('does nothing while another run holds the lease', async () => {
  await exchange.createEntrant('moonrun');
  await startRefresh();

  exchange.clock.advanceTime(5 * MINUTE_MS);
  await refreshLeague(exchange.dependencies);

  expect(await exchange.readLeaderboardRows()).toEqual([]);
});

it('repeats an unfinished refresh after 10 minutes', async () => {
  await exchange.createEntrant('moonrun');
  await startRefresh();

  exchange.clock.advanceTime(10 * MINUTE_MS);
  await refreshLeague(exchange.dependencies);

  expect(await exchange.readLeaderboardRows()).toHaveLength(1);
});

it('stops a running refresh from restoring an erased alias', async () => {
  const user = await exchange.createEntrant('moonrun');
  const lease = await startRefresh();
  await eraseLeagueAliases(exchange.dependencies, user.userId);
  const write = jest.fn();

  await writeUnderLease(exchange.dependencies, lease, write);

  expect(write).not.toHaveBeenCalled();
});

it('ranks entries across read and write pages', async () => {
  const expectedRanks = Array.from({ length: 260 }, (_, index) => index + 1);
  await runTransaction(exchange.dependencies, scope => {
    for (const rank of expectedRanks) {
      const entry = createLeagueEntry({
        seasonId: SEASON.id,
        userId: `user${rank}`,
        displayAlias: `alias${rank}`,
        joinedAt: SEASON.startsAt + rank,
        joinValueKrw: '0',
      });
      setDocument(scope, 'leagueEntries', entry);
    }
  });

  await exchange.runNextRefresh();

  const entries = await exchange.readDocuments('leagueEntries');
  entries.sort((a, b) => a.joinedAt - b.joinedAt);
  expect(entries.map(entry => entry.rank)).toEqual(expectedRanks);
});
