import {
  queryDueSeasons,
  queryTransfersCompletedSince,
  queryFlaggedEntries,
  queryOwnLeagueEntry,
  queryRecentSeasons,
  querySeasonEntries,
  queryUserLeagueEntries,
} from '../../../domain/league/queries';

export default {
  queryDueSeasons: [queryDueSeasons(0)],
  queryTransfersCompletedSince: [
    queryTransfersCompletedSince(0),
    queryTransfersCompletedSince(0, 'user1'),
  ],
  queryFlaggedEntries: [queryFlaggedEntries('pending')],
  queryOwnLeagueEntry: [queryOwnLeagueEntry('user1', 'season-1')],
  queryRecentSeasons: [queryRecentSeasons()],
  querySeasonEntries: [querySeasonEntries('season-1')],
  queryUserLeagueEntries: [queryUserLeagueEntries('user1')],
};
