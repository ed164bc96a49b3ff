import { useFormContext, useWatch } from 'react-hook-form';
import { groupDigits } from '../../../../domain/format/amounts';
import type { Asset } from '../../../../domain/reference/types';
import { AmountKeypad } from '../../../components/AmountKeypad';
import { toKeypadDigits } from './amountText';
import type { WithdrawalValues } from './withdrawalSchema';

export function WithdrawalKeypad({ asset }: { asset: Asset }) {
  const { control, setValue } = useFormContext<WithdrawalValues>();
  const digits = toKeypadDigits(
    useWatch({ control, name: 'amount' }),
    asset.symbol,
  );

  function setDigits(nextDigits: string) {
    setValue('amount', groupDigits(nextDigits), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <AmountKeypad
      text={digits}
      maxDecimals={asset.decimals}
      onChange={setDigits}
    />
  );
}
