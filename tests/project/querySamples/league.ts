import {
  queryDueSeasons,
  queryEntrantBalances,
  queryEntrantTransfers,
  queryFlaggedEntries,
  queryOwnLeagueEntry,
  queryRecentSeasons,
  querySeasonEntries,
  queryUserLeagueEntries,
} from '../../../domain/league/queries';

export default {
  queryDueSeasons: [queryDueSeasons(0)],
  queryEntrantBalances: [queryEntrantBalances(['user1'])],
  queryEntrantTransfers: [queryEntrantTransfers(['user1'], 0)],
  queryFlaggedEntries: [queryFlaggedEntries('pending')],
  queryOwnLeagueEntry: [queryOwnLeagueEntry('user1', 'season-1')],
  queryRecentSeasons: [queryRecentSeasons()],
  querySeasonEntries: [querySeasonEntries('season-1')],
  queryUserLeagueEntries: [queryUserLeagueEntries('user1')],
};
