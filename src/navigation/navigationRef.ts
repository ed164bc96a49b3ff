import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes, TabRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

/** Closes every pushed screen and shows a tab. */
export function openTab(tab: keyof TabRoutes): void {
  navigationRef.navigate('Tabs', { screen: tab }, { pop: true });
}
