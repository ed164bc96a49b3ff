import { PortalProvider } from '@gorhom/portal';
import {
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { CoverableView } from '../components/CoverableView';
import { useInitialRoutes } from '../screens/auth/useInitialRoutes';
import { PushConnector } from '../screens/notifications/PushConnector';
import type { Theme } from '../theme/theme';
import { fontFamilies, type FontWeight } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  const getFont = (weight: FontWeight) => ({
    fontFamily: fontFamilies[weight],
    fontWeight: 'normal' as const,
  });
  return {
    dark: colorScheme === 'dark',
    colors: { ...colors, card: colors.background, notification: colors.error },
    fonts: {
      regular: getFont(400),
      medium: getFont(500),
      bold: getFont(600),
      heavy: getFont(700),
    },
  };
}

export function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={{ routes: useInitialRoutes() }}
    >
      <PortalProvider>
        <CoverableView style={{ flex: 1 }}>
          <RootNavigator />
        </CoverableView>
        <PushConnector />
      </PortalProvider>
    </NavigationContainer>
  );
}
