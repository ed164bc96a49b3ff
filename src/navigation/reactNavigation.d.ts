import type { RootRoutes } from './routes';

declare global {
  namespace ReactNavigation {
    // Gives `useNavigation` the app's routes.
    interface RootParamList extends RootRoutes {}
  }
}
