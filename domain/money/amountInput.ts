import { MAX_DECIMAL_LENGTH } from '../core/schemas';
import { KRW } from '../reference/types';
import { toDecimalString, type DecimalString } from './decimal';

export type AmountInputError =
  | 'amount_required'
  | 'amount_not_a_number'
  | 'amount_not_positive'
  | 'amount_separator_ambiguous'
  | 'decimal_too_long';

export type ParsedAmount =
  | { amount: DecimalString; error?: undefined }
  | { amount?: undefined; error: AmountInputError };

/** Korean Windows stores the won sign as a backslash. */
const WON_MARKS = /^[₩\\]|원$/g;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}((,\d{3})+|( \d{3})+)(\.\d*)?$/;
/** No grouped number starts with zero, so this comma is a decimal point. */
const DECIMAL_COMMA_NUMBER = /^0?,\d+$/;

function removeUnit(text: string, symbol: string): string {
  const withoutSymbol = text.toUpperCase().replace(symbol, '').trim();
  return symbol === KRW
    ? withoutSymbol.replace(WON_MARKS, '').trim()
    : withoutSymbol;
}

function normalizeSeparators(text: string): string {
  if (GROUPED_NUMBER.test(text)) {
    return text.replace(/[, ]/g, '');
  }
  return DECIMAL_COMMA_NUMBER.test(text) ? text.replace(',', '.') : text;
}

function findFormatError(text: string): AmountInputError | undefined {
  if (text === '') {
    return 'amount_required';
  }
  if (/^[-−]/.test(text)) {
    return 'amount_not_positive';
  }
  if (!PLAIN_NUMBER.test(text)) {
    return /^\d[\d., ]*$/.test(text)
      ? 'amount_separator_ambiguous'
      : 'amount_not_a_number';
  }
  return text.length > MAX_DECIMAL_LENGTH ? 'decimal_too_long' : undefined;
}

/** Reads an amount of `symbol` as people type or paste it. */
export function parseAmountInput(text: string, symbol: string): ParsedAmount {
  // NFKC turns full-width digits and signs into their ASCII forms.
  const digits = normalizeSeparators(
    removeUnit(text.normalize('NFKC'), symbol),
  );
  const error = findFormatError(digits);
  return error ? { error } : { amount: toDecimalString(digits) };
}

const MAX_KEYPAD_INTEGER_DIGITS = 13;

/**
 * Appends digits or a point to keypad text, which has no grouping. A key that
 * would make the text invalid leaves it unchanged.
 */
export function appendAmountKey(
  text: string,
  key: string,
  maxDecimals: number,
): string {
  const nextText = (text + key).replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
  const [integerPart = '', fractionPart, ...extraParts] = nextText.split('.');
  const isFractionValid =
    fractionPart === undefined ||
    (maxDecimals > 0 && fractionPart.length <= maxDecimals);
  const isValid =
    isFractionValid &&
    extraParts.length === 0 &&
    integerPart.length <= MAX_KEYPAD_INTEGER_DIGITS;
  return isValid ? nextText : text;
}
