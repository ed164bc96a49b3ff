import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExplanationRow } from '../../components/ExplanationRow';
import { useServices } from '../../hooks/useServices';
import { useNotificationPermission } from './useNotificationPermission';

/** Offers to turn notifications on. Renders nothing once they are. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }

  const isDenied = permission === 'denied';
  return (
    <Card>
      <ExplanationRow
        icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
        title={t(`notifications.permission.${permission}.title`)}
        text={t(`notifications.permission.${permission}.text`)}
      />
      <Button
        compact
        variant={isDenied ? 'secondary' : 'primary'}
        label={t(`notifications.permission.${permission}.action`)}
        onPress={
          isDenied
            ? () => localNotifications.openNotificationSettings()
            : requestPermission
        }
      />
    </Card>
  );
}
