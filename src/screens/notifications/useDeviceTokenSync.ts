import { useEffect } from 'react';
import { Platform } from 'react-native';
import { getDeviceTokenId } from '../../../domain/notifications/notificationId';
import { useServices } from '../../hooks/useServices';
import { usePushPreferences } from './usePushPreferences';

/** Saves the token with its preferences. `endSession` deletes it again. */
export function useDeviceTokenSync(userId: string): void {
  const { push, database, clock } = useServices();
  const [prefs] = usePushPreferences();

  useEffect(() => {
    async function saveDeviceToken() {
      const token = await push.register();
      await database.mergeDocument('deviceTokens', {
        id: getDeviceTokenId(userId, token),
        userId,
        token,
        platform: Platform.OS,
        prefs,
        updatedAt: clock.now(),
      });
    }
    // The preferences already apply on the device; the next launch saves again.
    saveDeviceToken().catch(() => undefined);
  }, [clock, database, prefs, push, userId]);
}
