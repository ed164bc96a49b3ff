import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { KycState } from '../../../domain/auth/types';
import { formatRate } from '../../../domain/format/amounts';
import { SUPPORT_HOURS } from '../../../domain/support/openingHours';
import { MenuRow } from '../../components/Menu';
import { getLocalName, useLanguage } from '../../hooks/useLanguage';
import { useLiveDocument } from '../../hooks/useLiveData';
import { formatOpeningHours } from '../support/openingText';
import { SupportStatusChip } from '../support/SupportStatusChip';

// The rows that more than one menu shows.

export function IdentityRow({ kycState }: { kycState: KycState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="card-account-details-outline"
      title={t('account.identity.title')}
      subtitle={t(`account.identity.${kycState}`)}
      onPress={() => navigation.navigate('IdentityVerification')}
    />
  );
}

/** A visitor has no `feePlanId`. */
export function FeePlanRow({ feePlanId }: { feePlanId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { data: plan } = useLiveDocument('feePlans', feePlanId);
  const subtitle = plan
    ? `${getLocalName(plan, language)} · ${formatRate(plan.makerRate)} / ${formatRate(plan.takerRate)}`
    : t('account.menu.comparePlans');
  return (
    <MenuRow
      icon="percent-outline"
      title={t('account.menu.feePlan')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('FeePlan')}
    />
  );
}

export function SecurityRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="shield-check-outline"
      title={t('account.security.title')}
      subtitle={t('account.menu.security')}
      onPress={() => navigation.navigate('SecuritySettings')}
    />
  );
}

export function SupportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="headset"
      title={t('account.menu.support')}
      subtitle={formatOpeningHours(t, SUPPORT_HOURS)}
      trailing={<SupportStatusChip />}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
