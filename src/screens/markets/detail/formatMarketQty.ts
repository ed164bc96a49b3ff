import { formatAmount } from '../../../../domain/format/amounts';
import { Decimal, type DecimalString } from '../../../../domain/money/decimal';

const DECIMAL_PLACES_BY_MAGNITUDE = [
  { minQty: '10000', decimalPlaces: 0 },
  { minQty: '100', decimalPlaces: 2 },
  { minQty: '0.0001', decimalPlaces: 4 },
];

/** Shortens a public quantity to fit a column; a tiny one keeps every digit. */
export function formatMarketQty(qty: DecimalString): string {
  const amount = new Decimal(qty);
  const magnitude = DECIMAL_PLACES_BY_MAGNITUDE.find(({ minQty }) =>
    amount.gte(minQty),
  );
  return formatAmount(amount, magnitude?.decimalPlaces);
}
