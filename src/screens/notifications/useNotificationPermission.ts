import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/device/notificationTypes';

/** `permission` is undefined until the system has answered. */
export function useNotificationPermission() {
  const { push, localNotifications, appState } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const readPermission = () =>
      void localNotifications.getPermission().then(setPermission);
    readPermission();
    // The user may be returning from the system settings.
    return appState.watchAppState(readPermission);
  }, [appState, localNotifications]);

  return {
    permission,
    requestPermission: () => void push.requestPermission().then(setPermission),
  };
}
