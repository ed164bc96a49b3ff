import {
  Decimal,
  type DecimalString,
  type DecimalValue,
} from '../money/decimal';
import { KRW, type Language } from '../reference/types';

// Amounts are formatted from decimal strings: Intl takes floats, and on Hermes
// it lacks compact notation and `signDisplay`.

const MINUS_SIGN = '−';

/** Groups the integer part of unsigned digits, which may end in a point. */
export function groupDigits(digits: string): string {
  return digits.replace(/^\d+/, integerPart =>
    integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Shows every digit, unless `decimalPlaces` fixes their count. */
export function formatAmount(
  value: DecimalValue,
  decimalPlaces?: number,
): string {
  const amount = new Decimal(value);
  const digits = amount.abs().toFixed(decimalPlaces);
  const isNegative = amount.isNegative() && /[1-9]/.test(digits);
  return (isNegative ? MINUS_SIGN : '') + groupDigits(digits);
}

export function formatSignedAmount(
  value: DecimalValue,
  decimalPlaces?: number,
): string {
  const text = formatAmount(value, decimalPlaces);
  return /[1-9]/.test(text) && !text.startsWith(MINUS_SIGN) ? `+${text}` : text;
}

export function formatAssetAmount(value: DecimalValue, symbol: string): string {
  return `${formatAmount(value)} ${symbol}`;
}

export function formatKrwAmount(value: DecimalValue): string {
  return formatAssetAmount(value, KRW);
}

/** A gain or a loss in whole won: "+1,200 KRW". */
export function formatSignedKrw(value: DecimalValue): string {
  return `${formatSignedAmount(value, 0)} ${KRW}`;
}

/** Pads to the decimals of `tickSize`, so that 5.2 aligns with 5.52. */
export function formatPrice(
  price: DecimalValue,
  tickSize: DecimalString,
): string {
  return formatAmount(
    price,
    Math.max(
      new Decimal(price).decimalPlaces(),
      new Decimal(tickSize).decimalPlaces(),
    ),
  );
}

/** Rounds a derived price to whole won, or to five digits below 10,000. */
export function formatAveragePrice(value: DecimalValue): string {
  const price = new Decimal(value);
  return formatAmount(
    price.gte(10_000) ? price.round() : price.toSignificantDigits(5),
  );
}

/** `percent` is already multiplied by 100: 2.41 gives "+2.41%". */
export function formatSignedPercent(percent: DecimalValue): string {
  return `${formatSignedAmount(percent, 2)}%`;
}

/** `rate` is a fraction: 0.0005 gives "0.05%". */
export function formatRate(rate: DecimalValue): string {
  return `${formatPrice(Decimal.mul(rate, 100), '0.01')}%`;
}

const TURNOVER_UNITS = {
  en: [
    { size: 1e12, suffix: 'T', decimalPlaces: 1 },
    { size: 1e9, suffix: 'B', decimalPlaces: 1 },
    { size: 1e6, suffix: 'M', decimalPlaces: 1 },
    { size: 1e3, suffix: 'K', decimalPlaces: 1 },
  ],
  ko: [
    { size: 1e12, suffix: '조', decimalPlaces: 1 },
    { size: 1e8, suffix: '억', decimalPlaces: 0 },
    { size: 1e4, suffix: '만', decimalPlaces: 0 },
  ],
};

/** Abbreviates won turnover, rounding down: "184.2B" or "1,842억". */
export function formatTurnover(
  value: DecimalValue,
  language: Language,
): string {
  const turnover = new Decimal(value);
  const unit = TURNOVER_UNITS[language].find(({ size }) => turnover.gte(size));
  if (!unit) {
    return formatAmount(turnover.floor());
  }
  const count = turnover
    .div(unit.size)
    .toDecimalPlaces(unit.decimalPlaces, Decimal.ROUND_DOWN);
  return formatAmount(count, unit.decimalPlaces) + unit.suffix;
}
