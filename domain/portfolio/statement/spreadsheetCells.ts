import { groupDigits } from '../../format/amounts';
import { Decimal, type DecimalString } from '../../money/decimal';

// Excel guesses the type of every CSV field, quoted or not. papaparse's
// `escapeFormulae` would also escape negative amounts, so each cell is encoded
// by its type here.

/** Excel rounds a number to this many significant digits. */
const MAX_NUMBER_PRECISION = 15;

/** Excel displays an ungrouped number of this size as 1E+11. */
const MIN_SCIENTIFIC_NUMBER = '1e11';

/** Includes the full-width signs, which Korean Excel also evaluates. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Text that Excel can read as a number or a date. It holds no quote. */
const NUMBER_LIKE_PATTERN = /^[\d.][\dEe.,:/%+\- ]*$/;

function toStringFormula(text: string): string {
  return `="${text}"`;
}

export function toTextCell(text = ''): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return NUMBER_LIKE_PATTERN.test(text) ? toStringFormula(text) : text;
}

/** The cell stays a number, which Excel can sum, unless it would lose digits. */
export function toAmountCell(amount: DecimalString | undefined): string {
  if (amount === undefined) {
    return '';
  }
  const value = new Decimal(amount);
  if (value.precision() > MAX_NUMBER_PRECISION) {
    return toStringFormula(amount);
  }
  return value.abs().gte(MIN_SCIENTIFIC_NUMBER)
    ? amount.replace(/\d+/, groupDigits)
    : amount;
}
