import { useTranslation } from 'react-i18next';
import { abbreviateAddress } from '../../../../domain/addresses/formatAddress';
import type { BankAccount } from '../../../../domain/reference/banks';
import { KRW, type Asset } from '../../../../domain/reference/types';
import { InsetPanel } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatMaskedBankAccount } from '../../../i18n/formatBankAccount';
import { getMemoKind } from '../destination/memoKind';
import { CostRows } from './CostRows';
import { ReviewNotice } from './ReviewNotice';
import type { QuotedWithdrawal } from './useWithdrawalSubmission';

interface WithdrawalSummaryProps extends QuotedWithdrawal {
  asset: Asset;
  bankAccount: BankAccount | undefined;
}

/** What the MFA code confirms, and whether staff will review it. */
export function WithdrawalSummary({
  asset,
  bankAccount,
  draft,
  quote,
}: WithdrawalSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <InsetPanel gap={4}>
        {draft.address !== undefined && (
          <KeyValueRow
            monospace
            label={t('transfers.to')}
            value={abbreviateAddress(draft.address)}
          />
        )}
        {asset.symbol === KRW && bankAccount && (
          <KeyValueRow
            label={t('transfers.to')}
            value={formatMaskedBankAccount(bankAccount, language)}
          />
        )}
        {asset.needsMemo && (
          <KeyValueRow
            label={t(`transfers.${getMemoKind(asset)}.label`)}
            monospace={draft.memo !== undefined}
            value={draft.memo ?? t('transfers.withdrawal.noMemo')}
          />
        )}
        <CostRows symbol={asset.symbol} amount={draft.amount} fee={quote.fee} />
      </InsetPanel>
      <ReviewNotice reasons={quote.reviewReasons} />
    </>
  );
}
