import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { queryActiveAlerts } from '../../../../domain/priceAlerts/queries';
import { queryAddressBook } from '../../../../domain/transfers/queries';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useLanguage } from '../../../hooks/useLanguage';
import { useUserQuery } from '../../../hooks/useLiveData';
import { formatMaskedBankAccount } from '../../../i18n/formatBankAccount';
import { FeePlanRow, IdentityRow, SecurityRow, SupportRow } from '../menuRows';

export function AccountMenu({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { data: addresses } = useUserQuery(queryAddressBook);
  const { data: alerts } = useUserQuery(queryActiveAlerts);

  return (
    <>
      {user.kycState !== 'approved' && (
        <MenuGroup>
          <IdentityRow kycState={user.kycState} />
        </MenuGroup>
      )}
      <MenuGroup>
        <FeePlanRow feePlanId={user.feePlanId} />
        <MenuRow
          icon="bank-outline"
          title={t('account.menu.bankAccount')}
          subtitle={
            user.bankAccount
              ? formatMaskedBankAccount(user.bankAccount, language)
              : t('account.menu.noBankAccount')
          }
          onPress={() => navigation.navigate('BankAccount')}
        />
        <MenuRow
          icon="book-outline"
          title={t('transfers.addressBook.title')}
          subtitle={
            addresses &&
            t('account.menu.addressCount', { count: addresses.length })
          }
          onPress={() => navigation.navigate('AddressBook')}
        />
        <MenuRow
          icon="bell-ring-outline"
          title={t('priceAlerts.title')}
          subtitle={
            alerts && t('account.menu.alertCount', { count: alerts.length })
          }
          onPress={() => navigation.navigate('PriceAlerts')}
        />
      </MenuGroup>
      <MenuGroup>
        <SecurityRow />
        <MenuRow
          icon="file-document-outline"
          title={t('wallet.statements.title')}
          subtitle={t('account.menu.statementsSubtitle')}
          onPress={() => navigation.navigate('Statements')}
        />
        <SupportRow />
      </MenuGroup>
    </>
  );
}
