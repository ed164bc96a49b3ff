import type { DecimalString } from '../../../../domain/money/decimal';
import { queryPortfolioHistory } from '../../../../domain/portfolio/queries';
import type { ValuePoint } from '../../../../domain/portfolio/types';
import {
  selectValuePoints,
  type ValueRange,
} from '../../../../domain/portfolio/valueHistory';
import type { Loadable } from '../../../hooks/loadable';
import { useUserQuery } from '../../../hooks/useLiveData';
import { useServices } from '../../../hooks/useServices';

/** The recorded values in `range`, followed by the live one. */
export function useValuePoints(
  range: ValueRange,
  liveValueKrw: DecimalString,
): Loadable<ValuePoint[]> {
  const now = useServices().clock.now();
  const histories = useUserQuery(queryPortfolioHistory);
  return {
    ...histories,
    data: histories.data && [
      ...histories.data.flatMap(history =>
        selectValuePoints(history, range, now),
      ),
      { ts: now, valueKrw: liveValueKrw },
    ],
  };
}
