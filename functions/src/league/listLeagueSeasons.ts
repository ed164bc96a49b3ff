import { queryRecentSeasons } from '../../../domain/league/queries';
import { readDocuments } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { readStaffPage } from '../staff/staffPage';

export const listLeagueSeasons: CallHandler<'listLeagueSeasons'> = async (
  { cursor },
  context,
) => {
  const page = await readStaffPage(context, queryRecentSeasons(), cursor);
  const seasonIds = page.items.map(season => season.id);
  const leaderboards = await readDocuments(context, 'leaderboards', seasonIds);
  const items = page.items.map((season, index) => ({
    ...season,
    rankedCount: leaderboards[index]?.rankedCount,
  }));
  return { ...page, items };
};
