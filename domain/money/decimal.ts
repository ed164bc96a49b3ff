import DecimalJs from 'decimal.js';

/** The only decimal.js configuration: all money arithmetic uses it. */
export const Decimal = DecimalJs.clone({
  precision: 50,
  toExpNeg: -100,
  toExpPos: 100,
});
export type Decimal = DecimalJs;

/** A plain decimal with no exponent, plus sign, grouping or trailing zeros. */
export type DecimalString = string;

export type DecimalValue = Decimal | DecimalString;

export function toDecimalString(value: DecimalValue): DecimalString {
  return new Decimal(value).toFixed();
}

export function addAmounts(a: DecimalValue, b: DecimalValue): DecimalString {
  return Decimal.add(a, b).toFixed();
}

export function subtractAmounts(
  minuend: DecimalValue,
  subtrahend: DecimalValue,
): DecimalString {
  return Decimal.sub(minuend, subtrahend).toFixed();
}

export function negateAmount(amount: DecimalValue): DecimalString {
  return subtractAmounts('0', amount);
}

export function sumAmounts(amounts: readonly DecimalValue[]): DecimalString {
  return amounts
    .reduce<Decimal>((sum, amount) => sum.plus(amount), new Decimal(0))
    .toFixed();
}
