import { AppState, type AppStateStatus } from 'react-native';
import type { AppActivity, AppStateService } from './types';

/** iOS reports `unknown` during launch. */
function toAppActivity(status: AppStateStatus): AppActivity {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const appState: AppStateService = {
  getAppState: () => toAppActivity(AppState.currentState),

  watchAppState(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toAppActivity(status)),
    );
    return () => subscription.remove();
  },
};
