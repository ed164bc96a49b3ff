import { parseAmountInput } from '../../../../domain/money/amountInput';

/** Digits as the keypad writes them, with or without thousands commas. */
const KEYPAD_TEXT_PATTERN = /^([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/;

/**
 * Returns the digits that the next key edits. Pasted text is parsed first:
 * dropping the comma of "0,01" would turn it into 1.
 */
export function toKeypadDigits(text: string, symbol: string): string {
  return KEYPAD_TEXT_PATTERN.test(text)
    ? text.replace(/,/g, '')
    : (parseAmountInput(text, symbol).amount ?? '');
}
