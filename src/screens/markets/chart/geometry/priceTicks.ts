import {
  Decimal,
  type DecimalString,
} from '../../../../../domain/money/decimal';
import type { ValueScale, VerticalSpan } from './valueScale';

const MIN_TICK_GAP = 30;

/** Returns the smallest 1, 2 or 5 times a power of ten that reaches `minStep`. */
function findRoundStep(minStep: number): Decimal {
  const exponent = Math.floor(Math.log10(minStep));
  const digit =
    [1, 2, 5].find(value => Number(`${value}e${exponent}`) >= minStep) ?? 10;
  return new Decimal(`${digit}e${exponent}`);
}

/** Returns the round, positive prices in `span`, at least `tickSize` apart. */
export function createPriceTicks(
  scale: ValueScale,
  span: VerticalSpan,
  tickSize: number,
): DecimalString[] {
  const minStep = scale.toValue(0) - scale.toValue(MIN_TICK_GAP);
  const step = findRoundStep(Math.max(minStep, tickSize));
  const firstMultiple = Math.max(
    1,
    Math.ceil(scale.toValue(span.bottom) / step.toNumber()),
  );
  const lastMultiple = Math.floor(scale.toValue(span.top) / step.toNumber());
  return Array.from({ length: lastMultiple - firstMultiple + 1 }, (_, index) =>
    step.times(firstMultiple + index).toFixed(),
  );
}
