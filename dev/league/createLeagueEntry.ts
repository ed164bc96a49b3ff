import { calculateReturn } from '../../domain/league/calculateReturn';
import { getLeagueEntryId, type LeagueEntry } from '../../domain/league/types';

type EntryFields = Pick<
  LeagueEntry,
  'seasonId' | 'userId' | 'displayAlias' | 'joinedAt' | 'joinValueKrw'
>;

/** Builds an entry as `joinLeague` stores it, for any time and value. */
export function createLeagueEntry(fields: EntryFields): LeagueEntry {
  const { seasonId, userId, joinedAt, joinValueKrw } = fields;
  return {
    ...fields,
    ...calculateReturn(joinValueKrw, [], joinValueKrw),
    id: getLeagueEntryId(seasonId, userId),
    joinTransferIds: [],
    valuedAt: joinedAt,
  };
}
