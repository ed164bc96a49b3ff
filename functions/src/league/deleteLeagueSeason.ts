import { RefusalError } from '../../../domain/core/RefusalError';
import { getSeasonId, getSeasonState } from '../../../domain/league/seasons';
import { readDocument, requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { deleteDocument, runTransaction } from '../core/transaction';
import { recordStaffAction } from '../staff/auditLog';

/** Only the last season can be deleted, and only before it starts. */
export const deleteLeagueSeason: CallHandler<'deleteLeagueSeason'> = (
  { seasonId },
  context,
) =>
  runTransaction(context, async scope => {
    const season = await requireDocument(scope, 'leagueSeasons', seasonId);
    if (getSeasonState(season, scope.now) !== 'upcoming') {
      throw new RefusalError('season_already_started');
    }
    const nextSeasonId = getSeasonId(season.number + 1);
    if (await readDocument(scope, 'leagueSeasons', nextSeasonId)) {
      throw new RefusalError('season_number_skipped');
    }

    deleteDocument(scope, 'leagueSeasons', seasonId);
    recordStaffAction(scope, context.caller, {
      category: 'league',
      summary: `Deleted season ${season.number} before its start`,
      recordId: seasonId,
    });
    return season;
  });
