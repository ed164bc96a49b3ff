import { eraseLeagueAliases } from '../../../functions/src/league/eraseLeagueAliases';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startLeagueExchange } from './startLeagueExchange';

const exchange = setUpHostedExchange(startLeagueExchange);

it('removes the alias from the entry', async () => {
  const user = await exchange.createEntrant('moonrun');

  await eraseLeagueAliases(exchange.dependencies, user.userId);

  expect(await exchange.readEntry(user)).not.toHaveProperty('displayAlias');
});

it('leaves an anonymous row on a final leaderboard', async () => {
  const user = await exchange.createEntrant('moonrun');
  await exchange.createEntrant('other');
  await exchange.endSeason();

  await eraseLeagueAliases(exchange.dependencies, user.userId);

  const rows = await exchange.readLeaderboardRows();
  expect(rows?.map(row => row.displayAlias)).toEqual([undefined, 'other']);
});

it('lets another user take the alias', async () => {
  const user = await exchange.createEntrant('moonrun');
  await eraseLeagueAliases(exchange.dependencies, user.userId);

  const entry = await exchange.join(await exchange.createUser(), 'moonrun');

  expect(entry.displayAlias).toBe('moonrun');
});
