import { Decimal, type DecimalValue } from '../../../domain/money/decimal';

export type KeyedAmount = readonly [key: string, amount: DecimalValue | number];

/** Returns a violation for each key whose amounts sum differently in the lists. */
export function compareSums(
  description: string,
  actual: readonly KeyedAmount[],
  expected: readonly KeyedAmount[],
): string[] {
  const differences = new Map<string, Decimal>();
  for (const [key, amount] of actual) {
    differences.set(key, Decimal.add(differences.get(key) ?? 0, amount));
  }
  for (const [key, amount] of expected) {
    differences.set(key, Decimal.sub(differences.get(key) ?? 0, amount));
  }
  return [...differences]
    .filter(([, difference]) => !difference.isZero())
    .map(
      ([key, difference]) =>
        `${description}: key=${key}, difference=${difference}`,
    );
}
