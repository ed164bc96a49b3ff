import { useTranslation } from 'react-i18next';
import type { BankAccount } from '../../../../domain/reference/banks';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { IconDisc } from '../../../components/IconDisc';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { useLanguage } from '../../../hooks/useLanguage';
import { getBankName } from '../../../i18n/formatBankAccount';

interface BankAccountHeroProps {
  account: BankAccount;
  holderName: string | undefined;
}

export function BankAccountHero({ account, holderName }: BankAccountHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <HeroCard>
      <Column gap={24}>
        <Row gap={12}>
          <IconDisc name="bank" color="onAccent" background="accent" />
          <Column fill>
            <AppText size={16} weight={600}>
              {getBankName(account.bankCode, language)}
            </AppText>
          </Column>
          <StatusChip tone="success" label={t('kyc.bank.verified')} />
        </Row>
        <AppText selectable size={24} weight={700}>
          {account.accountNumber}
        </AppText>
        {holderName !== undefined && (
          <KeyValueRow label={t('kyc.bank.holder')} value={holderName} />
        )}
      </Column>
    </HeroCard>
  );
}
