import { groupDigits } from '../../../../domain/format/amounts';
import { appendAmountKey } from '../../../../domain/money/amountInput';
import type { Asset } from '../../../../domain/reference/types';
import { Keypad } from '../../../components/Keypad';
import { toKeypadDigits } from './amountText';

/** Takes the place of the decimal point for won. */
const THOUSANDS_KEY = '000';

interface AmountKeypadProps {
  asset: Asset;
  text: string;
  onChangeText: (text: string) => void;
}

export function AmountKeypad({ asset, text, onChangeText }: AmountKeypadProps) {
  const digits = toKeypadDigits(text, asset.symbol);

  function appendKeys(keys: string) {
    const nextDigits = [...keys].reduce(
      (result, key) => appendAmountKey(result, key, asset.decimals),
      digits,
    );
    onChangeText(groupDigits(nextDigits));
  }

  return (
    <Keypad
      onKeyPress={appendKeys}
      onDelete={() => onChangeText(groupDigits(digits.slice(0, -1)))}
      onClear={() => onChangeText('')}
      auxiliaryKey={
        asset.decimals === 0
          ? { label: THOUSANDS_KEY, onPress: () => appendKeys(THOUSANDS_KEY) }
          : undefined
      }
    />
  );
}
