import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { StackHeader } from '../../../components/Header';
import { LoadableContent } from '../../../components/LoadableContent';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { ScrollScreen } from '../../../components/Screen';
import { CardsSkeleton } from '../../../components/Skeleton';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { IdentityRow } from '../menuRows';
import { BiometricRow } from './BiometricRow';
import { FreezeRow } from './FreezeRow';
import { ProtectionSummary } from './ProtectionSummary';

function SecurityMenu({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useTimeFormat();
  const passwordSubtitle =
    user.passwordChangedAt === undefined
      ? t('account.security.passwordUnchanged')
      : t('account.security.passwordChangedAt', {
          date: formatDate(user.passwordChangedAt),
        });

  return (
    <>
      <ProtectionSummary user={user} />
      <MenuGroup>
        <MenuRow
          icon="lock-outline"
          title={t('account.password.title')}
          subtitle={passwordSubtitle}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <MenuRow
          icon="cellphone-key"
          title={t('account.replaceMfa.title')}
          subtitle={t('account.replaceMfa.subtitle')}
          onPress={() => navigation.navigate('MfaReplacement')}
        />
        <BiometricRow />
        <IdentityRow kycState={user.kycState} />
      </MenuGroup>
      <MenuGroup title={t('account.security.activityGroup')}>
        <MenuRow
          icon="devices"
          title={t('account.devices.title')}
          subtitle={t('account.devices.subtitle')}
          onPress={() => navigation.navigate('DeviceList')}
        />
        <MenuRow
          icon="history"
          title={t('account.history.title')}
          subtitle={t('account.history.subtitle')}
          onPress={() => navigation.navigate('SignInEventList')}
        />
      </MenuGroup>
      <MenuGroup title={t('account.security.emergencyGroup')}>
        <FreezeRow isFrozen={user.frozenAt !== undefined} />
      </MenuGroup>
    </>
  );
}

export function SecuritySettingsScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  return (
    <ScrollScreen header={<StackHeader title={t('account.security.title')} />}>
      <LoadableContent loadable={currentUser} skeleton={<CardsSkeleton />}>
        {user => <SecurityMenu user={user} />}
      </LoadableContent>
    </ScrollScreen>
  );
}
