import type { leagueContract } from '../../../domain/league/contract';
import type { ServerArea } from '../core/serverArea';
import { deleteLeagueSeason } from './deleteLeagueSeason';
import { joinLeague } from './joinLeague';
import { listFlaggedLeagueEntries } from './listFlaggedLeagueEntries';
import { listLeagueSeasons } from './listLeagueSeasons';
import { refreshLeague } from './refreshLeague';
import { reviewLeagueEntry } from './reviewLeagueEntry';
import { saveLeagueSeason } from './saveLeagueSeason';

export const leagueArea: ServerArea<typeof leagueContract> = {
  createHandlers: () => ({
    deleteLeagueSeason,
    joinLeague,
    listFlaggedLeagueEntries,
    listLeagueSeasons,
    reviewLeagueEntry,
    saveLeagueSeason,
  }),
  // A season is due on the hour. The runs in between retry a failed refresh.
  schedules: { refreshLeague: { intervalMinutes: 5, run: refreshLeague } },
};
