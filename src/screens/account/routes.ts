import type { ScreenMap } from '../../navigation/screenMap';

export type AccountRoutes = {
  AppSettings: undefined;
  SecuritySettings: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {};
