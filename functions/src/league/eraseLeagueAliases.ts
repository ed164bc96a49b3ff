import { queryUserLeagueEntries } from '../../../domain/league/queries';
import type { ServerDependencies } from '../core/dependencies';
import { readDocument, readQuery, requireDocument } from '../core/firestore';
import {
  deleteDocument,
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { getAliasId } from './aliasId';
import { requestRefresh } from './refreshLease';

async function eraseAlias(scope: TransactionScope, entryId: string) {
  const entry = await requireDocument(scope, 'leagueEntries', entryId);
  const { seasonId, displayAlias } = entry;
  if (displayAlias === undefined) {
    return;
  }
  const season = await requireDocument(scope, 'leagueSeasons', seasonId);
  const leaderboard = await readDocument(scope, 'leaderboards', seasonId);

  deleteDocument(scope, 'leagueAliases', getAliasId(seasonId, displayAlias));
  setDocument(scope, 'leagueEntries', {
    ...entry,
    displayAlias: undefined,
    // The alias could be guessed from the hash of the join request.
    requestHash: undefined,
  });
  if (leaderboard) {
    const rows = leaderboard.rows.map(row =>
      row.displayAlias === displayAlias
        ? { ...row, displayAlias: undefined }
        : row,
    );
    setDocument(scope, 'leaderboards', { ...leaderboard, rows });
  }
  requestRefresh(scope, season);
}

/** Makes a closed account's entries anonymous; they keep their ranks. */
export async function eraseLeagueAliases(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const entries = await readQuery(dependencies, queryUserLeagueEntries(userId));
  for (const entry of entries) {
    await runTransaction(dependencies, scope => eraseAlias(scope, entry.id));
  }
}
