import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** True while the screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const activity = useSyncExternalStore(
    appState.watchAppState,
    appState.getAppState,
  );
  return isFocused && activity === 'active';
}
