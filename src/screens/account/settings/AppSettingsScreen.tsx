import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { StackHeader } from '../../../components/Header';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../hooks/useServices';
import { useUserId } from '../../../hooks/useSession';
import { SecurityRow } from '../menuRows';
import { AppearanceCard } from './AppearanceCard';
import { SignOutRow } from './SignOutRow';

export function AppSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const isSignedIn = useUserId() !== undefined;

  return (
    <ScrollScreen header={<StackHeader title={t('account.settings.title')} />}>
      <AppearanceCard />
      {isSignedIn && (
        <MenuGroup title={t('account.settings.accountGroup')}>
          <SecurityRow />
          <MenuRow
            icon="bell-outline"
            title={t('account.settings.notifications')}
            subtitle={t('account.settings.notificationsSubtitle')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <SignOutRow />
          <MenuRow
            isDestructive
            icon="trash-can-outline"
            title={t('account.deletion.title')}
            subtitle={t('account.deletion.subtitle')}
            onPress={() => navigation.navigate('Deletion')}
          />
        </MenuGroup>
      )}
      <AppText size={12} color="textMuted" align="center">
        {t('account.settings.version', { version: deviceInfo.getAppVersion() })}
      </AppText>
    </ScrollScreen>
  );
}
