import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPushChannel,
  isPushEnabled,
} from '../../../domain/notifications/pushChannel';
import { showToast } from '../../components/ToastHost';
import { useCallMutation } from '../../hooks/useCallMutation';
import { useServices } from '../../hooks/useServices';
import { useSession, useUserId } from '../../hooks/useSession';
import type { NotificationData } from '../../services/device/notificationTypes';
import type { PushMessage } from '../../services/push/pushService';
import { describeEvent } from './describeEvent';
import { openEventScreen } from './openEventScreen';
import { useDeviceTokenSync } from './useDeviceTokenSync';
import { usePushPreferences } from './usePushPreferences';

function SignedInPushConnector({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { push, localNotifications } = useServices();
  const [preferences] = usePushPreferences();
  const markRead = useCallMutation('markInboxItemRead');
  useDeviceTokenSync(userId);

  function openMessage({ id, event }: PushMessage) {
    markRead.mutate({ notificationId: id });
    openEventScreen(event);
  }

  /** Until the user answers the permission prompt, the system shows nothing. */
  async function showFallbackToast(message: PushMessage) {
    if ((await localNotifications.getPermission()) === 'undetermined') {
      const { title, body } = describeEvent(t, message.event);
      showToast({
        title,
        message: body,
        tone: 'info',
        onPress: () => openMessage(message),
      });
    }
  }

  const displayMessage = useEffectEvent(({ id, event }: PushMessage) => {
    if (!isPushEnabled(event, preferences)) {
      return;
    }
    const channelId = getPushChannel(event);
    void localNotifications.displayNotification({
      ...describeEvent(t, event),
      id,
      channel: {
        id: channelId,
        name: t(`notifications.channels.${channelId}.title`),
      },
      data: { message: JSON.stringify({ id, event }) },
    });
    void showFallbackToast({ id, event });
  });

  const handleTap = useEffectEvent((data: NotificationData) => {
    if (data.message) {
      openMessage(JSON.parse(data.message));
    }
  });

  useEffect(() => {
    const stopMessages = push.onMessage(message => displayMessage(message));
    const stopTaps = localNotifications.watchTaps(data => handleTap(data));
    return () => {
      stopMessages();
      stopTaps();
    };
  }, [localNotifications, push]);

  return null;
}

/** Displays push messages, and opens the screen of a tapped one. */
export function PushConnector() {
  const { localNotifications } = useServices();
  const userId = useUserId();
  const isSignedOut = useSession(session => session.status === 'signedOut');

  useEffect(() => {
    // Displayed notifications name amounts, which the next user must not see.
    if (isSignedOut) {
      void localNotifications.removeNotifications();
    }
  }, [isSignedOut, localNotifications]);

  return userId === undefined ? null : (
    <SignedInPushConnector userId={userId} />
  );
}
