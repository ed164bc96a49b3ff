import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../domain/kyc/formatPhoneNumber';
import type { IdentityDetails } from '../../../domain/kyc/schemas';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import type { BankAccount } from '../../../domain/reference/banks';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Row } from '../../components/Layout';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { BankAccountRows } from './bank/BankAccountRows';

interface IdentityDetailsCardProps {
  details: IdentityDetails;
  /** Replaces the account in `details`, which may have changed since. */
  verifiedAccount?: BankAccount;
  /** Shown beside the card's title. */
  accessory: ReactNode;
  /** Further rows. */
  children?: ReactNode;
}

export function IdentityDetailsCard({
  details,
  verifiedAccount,
  accessory,
  children,
}: IdentityDetailsCardProps) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useTimeFormat();
  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" size={16} weight={600}>
          {t('kyc.intro.details')}
        </AppText>
        {accessory}
      </Row>
      <KeyValueRow
        label={t('kyc.details.legalName')}
        value={details.legalName}
      />
      <KeyValueRow
        label={t('kyc.details.birthDate')}
        value={formatCalendarDate(details.birthDate)}
      />
      <KeyValueRow
        label={t('kyc.details.phone')}
        value={formatPhoneNumber(details.phone)}
      />
      <BankAccountRows
        {...(verifiedAccount ?? getSubmittedBankAccount(details))}
      />
      {children}
    </Card>
  );
}
