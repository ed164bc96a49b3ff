import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBaseSymbol } from '../../../../domain/reference/marketId';
import { KRW } from '../../../../domain/reference/types';
import type { OrderHistoryFilter } from '../../../../domain/trading/queries';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { size } from '../../../theme/tokens';

/** Names the active filter above a list. `children` is an action beside it. */
export function FilterSummary({
  filter,
  children,
}: {
  filter: OrderHistoryFilter;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useTimeFormat();
  const { marketId, fromDate, toDate } = filter;
  const market = marketId
    ? `${getBaseSymbol(marketId)}/${KRW}`
    : t('orders.allMarkets');
  const dates = [...new Set([fromDate, toDate])]
    .map(date => date && formatCalendarDate(date))
    .join(' – ');
  return (
    <Row
      gap={8}
      justify="space-between"
      style={{ minHeight: size.touchTarget }}
    >
      <AppText color="textMuted">
        {dates ? `${market} · ${dates}` : market}
      </AppText>
      {children}
    </Row>
  );
}
