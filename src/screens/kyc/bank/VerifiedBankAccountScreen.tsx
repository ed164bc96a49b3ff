import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { findAccessRefusal } from '../../../../domain/core/access';
import { queryLatestBankAccountChange } from '../../../../domain/kyc/queries';
import type { BankAccountChange } from '../../../../domain/kyc/types';
import { MINUTE_MS } from '../../../../domain/time/duration';
import { findWithdrawalHold } from '../../../../domain/transfers/withdrawalHold';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Header';
import { LoadableContent } from '../../../components/LoadableContent';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { Notice } from '../../../components/Notice';
import { RequireVerifiedIdentity } from '../../../components/RequireVerifiedIdentity';
import { ScrollScreen } from '../../../components/Screen';
import { CardsSkeleton } from '../../../components/Skeleton';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUserQuery } from '../../../hooks/useLiveData';
import { useNow } from '../../../hooks/useNow';
import { translateErrorCode } from '../../../i18n/translateError';
import { BankAccountHero } from './BankAccountHero';
import { CancelChangeButton } from './CancelChangeButton';
import { ChangeRequestCard } from './ChangeRequestCard';

interface BankAccountState {
  user: User;
  latestChange: BankAccountChange | undefined;
}

function BankAccountSummary({ user, latestChange }: BankAccountState) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const hold = findWithdrawalHold(user, now);
  return (
    <>
      {user.bankAccount && (
        <BankAccountHero
          account={user.bankAccount}
          holderName={user.legalName}
        />
      )}
      {hold?.reason === 'bank_account_changed' && (
        <Notice
          icon="clock-outline"
          message={t('kyc.bank.hold', { holdEndsAt: hold.endsAt })}
        />
      )}
      {latestChange && <ChangeRequestCard change={latestChange} />}
      <MenuGroup>
        <MenuRow
          icon="arrow-down"
          title={t('kyc.bank.deposits')}
          subtitle={t('kyc.bank.depositsHint')}
        />
        <MenuRow
          icon="arrow-up"
          title={t('kyc.bank.withdrawals')}
          subtitle={t('kyc.bank.withdrawalsHint')}
        />
      </MenuGroup>
    </>
  );
}

function BankAccountAction({ user, latestChange }: BankAccountState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessRefusal = findAccessRefusal(user, 'verified');

  if (latestChange?.state === 'pending') {
    return <CancelChangeButton changeId={latestChange.id} />;
  }
  return accessRefusal ? (
    <Notice message={translateErrorCode(t, accessRefusal)} />
  ) : (
    <Button
      label={t('kyc.bank.change')}
      onPress={() => navigation.navigate('BankAccountChange')}
    />
  );
}

export function VerifiedBankAccountScreen() {
  const { t } = useTranslation();
  const { data: currentUser } = useCurrentUser();
  const changes = useUserQuery(queryLatestBankAccountChange);
  return (
    <ScrollScreen
      header={<StackHeader title={t('kyc.bank.title')} />}
      footer={
        currentUser?.kycState === 'approved' &&
        changes.data && (
          <BankAccountAction
            user={currentUser}
            latestChange={changes.data[0]}
          />
        )
      }
    >
      <RequireVerifiedIdentity
        icon="bank-outline"
        message={t('kyc.bank.signInMessage')}
      >
        {user => (
          <LoadableContent
            loadable={changes}
            skeleton={<CardsSkeleton cardCount={2} />}
          >
            {([latestChange]) => (
              <BankAccountSummary user={user} latestChange={latestChange} />
            )}
          </LoadableContent>
        )}
      </RequireVerifiedIdentity>
    </ScrollScreen>
  );
}
