import type { RootRoutes } from '../../navigation/routes';

/** The stack that the app opens with, bottom first. */
export function useInitialRoutes(): { name: keyof RootRoutes }[] {
  return [{ name: 'Tabs' }];
}
