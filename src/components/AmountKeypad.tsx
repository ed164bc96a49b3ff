import { appendAmountKey } from '../../domain/money/amountInput';
import { Keypad } from './Keypad';

/** Replaces the decimal point for an amount that has no decimals. */
const THOUSANDS_KEY = '000';

interface AmountKeypadProps {
  /** Digits without grouping. */
  text: string;
  maxDecimals: number;
  /** The next digit replaces `text`. */
  isTextSelected?: boolean;
  disabled?: boolean;
  onChange: (text: string) => void;
}

export function AmountKeypad({
  text,
  maxDecimals,
  isTextSelected,
  disabled,
  onChange,
}: AmountKeypadProps) {
  function appendKey(key: string) {
    onChange(appendAmountKey(isTextSelected ? '' : text, key, maxDecimals));
  }

  return (
    <Keypad
      disabled={disabled}
      onKeyPress={appendKey}
      onDelete={() => onChange(text.slice(0, -1))}
      onClear={() => onChange('')}
      auxiliaryKey={
        maxDecimals === 0
          ? { label: THOUSANDS_KEY, onPress: () => appendKey(THOUSANDS_KEY) }
          : undefined
      }
    />
  );
}
