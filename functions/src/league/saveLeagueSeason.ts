import { RefusalError } from '../../../domain/core/RefusalError';
import { findSeasonRefusal } from '../../../domain/league/findSeasonRefusal';
import { createSeason, getSeasonId } from '../../../domain/league/seasons';
import { readDocuments } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { recordStaffAction } from '../staff/auditLog';

export const saveLeagueSeason: CallHandler<'saveLeagueSeason'> = (
  { number, firstDate, lastDate },
  context,
) =>
  runTransaction(context, async scope => {
    const [previous, current, next] = await readDocuments(
      scope,
      'leagueSeasons',
      [number - 1, number, number + 1].map(getSeasonId),
    );
    const season = createSeason(number, { firstDate, lastDate }, scope.now);
    const refusal = findSeasonRefusal(
      season,
      { previous, current, next },
      scope.now,
    );
    if (refusal) {
      throw new RefusalError(refusal);
    }

    setDocument(scope, 'leagueSeasons', season);
    recordStaffAction(scope, context.caller, {
      category: 'league',
      summary: `Scheduled season ${number} from ${firstDate} to ${lastDate}`,
      recordId: season.id,
    });
    return season;
  });
