import { useTranslation } from 'react-i18next';
import type { DepositInstructions } from '../../../../domain/transfers/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CopyableField } from '../../../components/CopyableField';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Column, Divider, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useLanguage } from '../../../hooks/useLanguage';
import {
  formatMaskedBankAccount,
  getBankName,
} from '../../../i18n/formatBankAccount';

function InstructionStep({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}) {
  return (
    <Row gap={12}>
      <IconDisc name={icon} shape="square" />
      <Column fill gap={2}>
        <AppText size={13} color="textMuted">
          {label}
        </AppText>
        <AppText size={16} weight={600}>
          {value}
        </AppText>
      </Column>
    </Row>
  );
}

export function BankInstructions({
  verifiedAccount,
  receivingAccount,
  depositCode,
}: Extract<DepositInstructions, { type: 'bank' }>) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Column gap={12}>
      <Card>
        <InstructionStep
          icon="bank-check"
          label={t('transfers.deposit.sendFrom')}
          value={formatMaskedBankAccount(verifiedAccount, language)}
        />
        <Divider />
        <InstructionStep
          icon="bank-transfer-in"
          label={t('transfers.deposit.sendTo')}
          value={`${getBankName(receivingAccount.bankCode, language)} · ${receivingAccount.holderName}`}
        />
        <CopyableField
          label={t('transfers.deposit.accountNumber')}
          value={receivingAccount.accountNumber}
        />
        <CopyableField
          label={t('transfers.deposit.depositCode')}
          value={depositCode}
        />
        <AppText size={13} color="textMuted" align="center">
          {t('transfers.deposit.bankRule')}
        </AppText>
      </Card>
      <Notice message={t('transfers.deposit.bankWarning')} />
    </Column>
  );
}
