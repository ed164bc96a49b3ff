import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import { parseAmountInput } from '../../../../domain/money/amountInput';
import { Decimal, type DecimalString } from '../../../../domain/money/decimal';
import { calculateValueKrw } from '../../../../domain/portfolio/valuation';
import { getMarketId } from '../../../../domain/reference/marketId';
import type { Asset } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { InsetPanel } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { PercentChips } from '../../../components/PercentChips';
import { TextField } from '../../../components/TextField';
import { useLastPrice } from '../../../hooks/useMarketData';
import { translateErrorCode } from '../../../i18n/translateError';
import { CostRows } from './CostRows';
import type { WithdrawalValues } from './withdrawalSchema';

const QUICK_PERCENTAGES = [25, 50, 75, 100];

/** Every amount passes through these states while it is being typed. */
const INCOMPLETE_INPUT_CODES = ['amount_required', 'withdrawal_below_minimum'];

interface AmountFieldsProps {
  asset: Asset;
  maxAmount: DecimalString;
  onOpenKeypad: () => void;
}

export function AmountFields({
  asset,
  maxAmount,
  onOpenKeypad,
}: AmountFieldsProps) {
  const { symbol, decimals, minWithdraw } = asset;
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController<
    WithdrawalValues,
    'amount'
  >({ name: 'amount' });
  const lastPrice = useLastPrice(getMarketId(symbol));
  const { amount } = parseAmountInput(field.value, symbol);
  const errorCode = fieldState.error?.message;

  function fillPercentage(percentage: number) {
    const share = Decimal.mul(maxAmount, percentage).div(100);
    field.onChange(
      formatAmount(share.toDecimalPlaces(decimals, Decimal.ROUND_DOWN)),
    );
  }

  function describeError(code: string): string | undefined {
    if (INCOMPLETE_INPUT_CODES.includes(code) && !formState.isSubmitted) {
      return undefined;
    }
    return code === 'insufficient_funds'
      ? t('transfers.withdrawal.exceedsBalance')
      : translateErrorCode(t, code, { symbol, decimals, minWithdraw });
  }

  return (
    <Column gap={8}>
      <TextField
        ref={field.ref}
        label={t('transfers.withdrawal.amount')}
        placeholder={t('transfers.withdrawal.minimum', { minWithdraw })}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={onOpenKeypad}
        // The field keeps focus when the keypad closes, so a tap must reopen it.
        onPressIn={onOpenKeypad}
        showSoftInputOnFocus={false}
        caretHidden
        autoComplete="off"
        error={errorCode && describeError(errorCode)}
        hint={
          amount &&
          lastPrice &&
          `≈ ${formatKrwAmount(calculateValueKrw(amount, lastPrice))}`
        }
        trailing={
          <AppText color="textMuted" style={{ paddingRight: 8 }}>
            {symbol}
          </AppText>
        }
      />
      <PercentChips
        percentages={QUICK_PERCENTAGES}
        disabled={maxAmount === '0'}
        onSelect={fillPercentage}
      />
      <InsetPanel>
        <CostRows symbol={symbol} amount={amount} fee={asset.withdrawFee} />
      </InsetPanel>
    </Column>
  );
}
