import type { ScreenMap } from '../../navigation/screenMap';

export type AuthRoutes = {
  SignIn: undefined;
};

export const authScreens: ScreenMap<AuthRoutes> = {};
