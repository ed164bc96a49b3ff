import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findAccessRefusal } from '../../../../domain/core/access';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import { RequireVerifiedIdentity } from '../../../components/RequireVerifiedIdentity';
import { Screen } from '../../../components/Screen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { translateErrorCode } from '../../../i18n/translateError';
import type { PrivateScreenProps } from './SignedInScreen';

/** Replaces a screen that moves money while the user is not allowed to. */
export function VerifiedScreen({ title, children }: PrivateScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useCurrentUser();
  const refusal = user && findAccessRefusal(user, 'verified');
  if (user && !refusal) {
    return children(user);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <RequireVerifiedIdentity
        icon="wallet-outline"
        message={t('wallet.signInMessage')}
      >
        {() =>
          refusal && (
            <EmptyState
              icon="lock-outline"
              title={t('wallet.restrictedTitle')}
              message={translateErrorCode(t, refusal)}
              action={{
                label: t('wallet.contactSupport'),
                onPress: () => navigation.navigate('Support'),
              }}
            />
          )
        }
      </RequireVerifiedIdentity>
    </Screen>
  );
}
