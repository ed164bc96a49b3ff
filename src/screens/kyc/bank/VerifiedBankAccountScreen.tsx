import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { queryLatestBankAccountChange } from '../../../../domain/kyc/queries';
import type { BankAccountChange } from '../../../../domain/kyc/types';
import { MINUTE_MS } from '../../../../domain/time/duration';
import { findWithdrawalHold } from '../../../../domain/transfers/withdrawalHold';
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
import { ActiveAccountButton } from '../ActiveAccountButton';
import { BankAccountHero } from './BankAccountHero';
import { CancelChangeButton } from './CancelChangeButton';
import { ChangeRequestCard } from './ChangeRequestCard';

interface BankAccountSummaryProps {
  user: User;
  latestChange: BankAccountChange | undefined;
}

function BankAccountSummary({ user, latestChange }: BankAccountSummaryProps) {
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

export function VerifiedBankAccountScreen() {
  const { t } = useTranslation();
  const { data: currentUser } = useCurrentUser();
  const navigation = useNavigation();
  const changes = useUserQuery(queryLatestBankAccountChange);
  const latestChange = changes.data?.[0];
  const action =
    latestChange?.state === 'pending' ? (
      <CancelChangeButton changeId={latestChange.id} />
    ) : (
      <ActiveAccountButton
        label={t('kyc.bank.change')}
        onPress={() => navigation.navigate('BankAccountChange')}
      />
    );

  return (
    <ScrollScreen
      header={<StackHeader title={t('kyc.bank.title')} />}
      footer={currentUser?.kycState === 'approved' && changes.data && action}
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
            {() => (
              <BankAccountSummary user={user} latestChange={latestChange} />
            )}
          </LoadableContent>
        )}
      </RequireVerifiedIdentity>
    </ScrollScreen>
  );
}
