import { useTranslation } from 'react-i18next';
import { INBOX_RETENTION_DAYS } from '../../../domain/notifications/queries';
import { AppText } from '../../components/AppText';
import { StackHeader } from '../../components/Header';
import { MenuGroup, MenuRow, SwitchRow } from '../../components/Menu';
import { ScrollScreen } from '../../components/Screen';
import { PermissionNotice } from './PermissionNotice';
import { usePushPreferences } from './usePushPreferences';

const OPTIONAL_CHANNELS = [
  { id: 'fills', icon: 'swap-horizontal' },
  { id: 'transfers', icon: 'swap-vertical' },
  { id: 'league', icon: 'trophy-outline' },
] as const;

const FIXED_CHANNELS = [
  { id: 'priceAlerts', icon: 'bell-ring-outline' },
  { id: 'account', icon: 'headset' },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const [preferences, setPreferences] = usePushPreferences();

  return (
    <ScrollScreen
      header={<StackHeader title={t('notifications.settings.title')} />}
    >
      <PermissionNotice />
      <MenuGroup title={t('notifications.settings.optional')}>
        {OPTIONAL_CHANNELS.map(({ id, icon }) => (
          <SwitchRow
            key={id}
            icon={icon}
            title={t(`notifications.channels.${id}.title`)}
            subtitle={t(`notifications.channels.${id}.description`)}
            value={preferences[id]}
            onChange={isEnabled =>
              setPreferences({ ...preferences, [id]: isEnabled })
            }
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('notifications.settings.fixed')}>
        {FIXED_CHANNELS.map(({ id, icon }) => (
          <MenuRow
            key={id}
            icon={icon}
            title={t(`notifications.channels.${id}.title`)}
            subtitle={t(`notifications.channels.${id}.description`)}
          />
        ))}
      </MenuGroup>
      <AppText size={13} color="textMuted">
        {t('notifications.settings.note', { dayCount: INBOX_RETENTION_DAYS })}
      </AppText>
    </ScrollScreen>
  );
}
