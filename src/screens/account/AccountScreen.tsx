import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LoadableContent } from '../../components/LoadableContent';
import { ScrollScreen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsSignedOut } from '../../hooks/useSession';
import { InboxButton } from '../notifications/InboxButton';
import { AccountMenu } from './overview/AccountMenu';
import { AccountNotices } from './overview/AccountNotices';
import { ProfileSummary } from './overview/ProfileSummary';
import { VisitorOverview } from './overview/VisitorOverview';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedOut = useIsSignedOut();
  const currentUser = useCurrentUser();

  return (
    <ScrollScreen
      gap={12}
      header={
        <TabHeader
          title={t('common.tabs.Account')}
          actions={
            <>
              {!isSignedOut && <InboxButton />}
              <IconButton
                icon="cog-outline"
                label={t('account.settings.title')}
                onPress={() => navigation.navigate('AppSettings')}
              />
            </>
          }
        />
      }
    >
      {isSignedOut ? (
        <VisitorOverview />
      ) : (
        <LoadableContent loadable={currentUser}>
          {user => (
            <>
              <ProfileSummary user={user} />
              <AccountNotices user={user} />
              <AccountMenu user={user} />
            </>
          )}
        </LoadableContent>
      )}
    </ScrollScreen>
  );
}
