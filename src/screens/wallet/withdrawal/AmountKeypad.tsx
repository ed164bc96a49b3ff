import { useFormContext, useWatch } from 'react-hook-form';
import { groupDigits } from '../../../../domain/format/amounts';
import { appendAmountKey } from '../../../../domain/money/amountInput';
import type { Asset } from '../../../../domain/reference/types';
import { Keypad } from '../../../components/Keypad';
import { toKeypadDigits } from './amountText';
import type { WithdrawalValues } from './withdrawalSchema';

/** Takes the place of the decimal point for won. */
const THOUSANDS_KEY = '000';

export function AmountKeypad({ asset }: { asset: Asset }) {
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

  function appendKeys(keys: string) {
    setDigits(appendAmountKey(digits, keys, asset.decimals));
  }

  return (
    <Keypad
      onKeyPress={appendKeys}
      onDelete={() => setDigits(digits.slice(0, -1))}
      onClear={() => setDigits('')}
      auxiliaryKey={
        asset.decimals === 0
          ? { label: THOUSANDS_KEY, onPress: () => appendKeys(THOUSANDS_KEY) }
          : undefined
      }
    />
  );
}
