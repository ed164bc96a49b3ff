import { RefusalError } from '../../../domain/core/RefusalError';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { addNotification } from '../notifications/addNotification';
import { assertNotOwnAccount } from '../staff/assertNotOwnAccount';
import { recordStaffAction } from '../staff/auditLog';
import { requestRefresh } from './refreshLease';

/** A cleared entry can still be disqualified; a disqualification is final. */
export const reviewLeagueEntry: CallHandler<'reviewLeagueEntry'> = (
  { entryId, reviewState, reason },
  context,
) =>
  runTransaction(context, async scope => {
    const entry = await requireDocument(scope, 'leagueEntries', entryId);
    assertNotOwnAccount(context.caller, entry.userId);
    if (entry.reviewState === undefined) {
      throw new RefusalError('league_entry_not_flagged');
    }
    if (entry.reviewState === reviewState) {
      return entry;
    }
    if (entry.reviewState === 'disqualified') {
      throw new RefusalError('already_decided');
    }
    const season = await requireDocument(
      scope,
      'leagueSeasons',
      entry.seasonId,
    );

    const isDisqualified = reviewState === 'disqualified';
    const reviewedEntry = {
      ...entry,
      reviewState,
      rank: isDisqualified ? undefined : entry.rank,
    };
    setDocument(scope, 'leagueEntries', reviewedEntry);
    requestRefresh(scope, season);
    if (isDisqualified) {
      addNotification(scope, entry.userId, {
        type: 'league_disqualification',
        seasonId: season.id,
        seasonNumber: season.number,
      });
    }
    recordStaffAction(scope, context.caller, {
      category: 'league',
      summary: `${isDisqualified ? 'Disqualified' : 'Cleared'} a topped-up entry of season ${season.number}`,
      userId: entry.userId,
      recordId: entryId,
      reason,
    });
    return reviewedEntry;
  });
