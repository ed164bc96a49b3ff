import type { ScreenMap } from '../../navigation/screenMap';

export type LeagueRoutes = {
  LeagueRules: undefined;
};

export const leagueScreens: ScreenMap<LeagueRoutes> = {};
