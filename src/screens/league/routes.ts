import type { ScreenMap } from '../../navigation/screenMap';
import { LeagueRulesScreen } from './LeagueRulesScreen';
import { LeagueSeasonScreen } from './LeagueSeasonScreen';

export type LeagueRoutes = {
  LeagueRules: undefined;
  LeagueSeason: { seasonId: string };
};

export const leagueScreens: ScreenMap<LeagueRoutes> = {
  LeagueRules: LeagueRulesScreen,
  LeagueSeason: LeagueSeasonScreen,
};
