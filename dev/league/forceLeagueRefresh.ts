import { queryRecentSeasons } from '../../domain/league/queries';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { readQuery } from '../../functions/src/core/firestore';
import { runTransaction } from '../../functions/src/core/transaction';
import { refreshLeague } from '../../functions/src/league/refreshLeague';
import { requestRefresh } from '../../functions/src/league/refreshLease';

/** Runs the hourly refresh of the active season without waiting for the hour. */
export async function forceLeagueRefresh(
  dependencies: ServerDependencies,
): Promise<void> {
  await runTransaction(dependencies, async scope => {
    const seasons = await readQuery(scope, queryRecentSeasons());
    seasons
      .filter(season => season.state === 'active')
      .forEach(season => requestRefresh(scope, season));
  });
  await refreshLeague(dependencies);
}
