import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RequireSignIn } from '../../components/RequireSignIn';
import { Screen } from '../../components/Screen';
import { InboxList } from './InboxList';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label={t('notifications.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('notifications.title')}
          actions={settingsButton}
        />
      }
    >
      <RequireSignIn
        icon="bell-outline"
        message={t('notifications.signInMessage')}
      >
        {user => <InboxList userId={user.id} />}
      </RequireSignIn>
    </Screen>
  );
}
