import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useSession } from '../../hooks/useSession';
import type { RootRoutes } from '../../navigation/routes';
import { WELCOME_SEEN_SETTING } from './welcome/welcomeSetting';

/** The stack that the app opens with, bottom first. */
export function useInitialRoutes(): { name: keyof RootRoutes }[] {
  const [hasSeenWelcome] = useDeviceSetting(WELCOME_SEEN_SETTING);
  const hasUnlockFailed = useSession(
    session =>
      session.status === 'signedOut' && session.reason === 'unlock_failed',
  );

  if (hasUnlockFailed) {
    return [{ name: 'Tabs' }, { name: 'SignIn' }];
  }
  return [{ name: hasSeenWelcome ? 'Tabs' : 'Welcome' }];
}
