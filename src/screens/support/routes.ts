import type { ScreenMap } from '../../navigation/screenMap';

export type SupportRoutes = {
  Support: undefined;
};

export const supportScreens: ScreenMap<SupportRoutes> = {};
