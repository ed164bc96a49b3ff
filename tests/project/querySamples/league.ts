import {
  queryDueSeasons,
  queryEntrantTransfers,
  queryFlaggedEntries,
  queryOwnLeagueEntry,
  queryRecentSeasons,
  querySeasonEntries,
  queryUserLeagueEntries,
} from '../../../domain/league/queries';

export default {
  queryDueSeasons: [queryDueSeasons(0)],
  queryEntrantTransfers: [queryEntrantTransfers(['user1'], 0)],
  queryFlaggedEntries: [queryFlaggedEntries('pending')],
  queryOwnLeagueEntry: [queryOwnLeagueEntry('user1', 'season-1')],
  queryRecentSeasons: [queryRecentSeasons()],
  querySeasonEntries: [querySeasonEntries('season-1')],
  queryUserLeagueEntries: [queryUserLeagueEntries('user1')],
};
