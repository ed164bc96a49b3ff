import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../../domain/format/amounts';
import { subtractAmounts } from '../../../../domain/money/decimal';
import {
  valuePortfolio,
  type Holding,
} from '../../../../domain/portfolio/valuation';
import {
  VALUE_RANGES,
  type ValueRange,
} from '../../../../domain/portfolio/valueHistory';
import { KRW } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { LoadableContent } from '../../../components/LoadableContent';
import { PillSwitch } from '../../../components/PillSwitch';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { HeadlineAmount } from '../components/HeadlineAmount';
import { PnlText } from '../components/PnlText';
import { ValueChart } from '../components/ValueChart';
import { useLastPrices } from '../hooks/useLastPrices';
import { useValuePoints } from '../hooks/useValuePoints';

const CHART_HEIGHT = 132;

export function ValueHistorySection({
  holdings,
}: {
  holdings: readonly Holding[];
}) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const [range, setRange] = useState<ValueRange>('month');
  const [cursorIndex, setCursorIndex] = useState<number>();
  const { totalValueKrw } = valuePortfolio(holdings, useLastPrices(holdings));
  const points = useValuePoints(range, totalValueKrw);

  const firstPoint = points.data?.[0];
  const cursorPoint =
    cursorIndex === undefined ? undefined : points.data?.[cursorIndex];
  const valueKrw = cursorPoint?.valueKrw ?? totalValueKrw;
  const changeKrw = subtractAmounts(valueKrw, firstPoint?.valueKrw ?? valueKrw);

  return (
    <Column gap={12}>
      <Column gap={2}>
        <AppText color="textMuted">
          {cursorPoint
            ? formatEventTime(cursorPoint.ts)
            : t('wallet.totalValue')}
        </AppText>
        <HeadlineAmount amount={formatAmount(valueKrw)} symbol={KRW} />
        <AppText size={13} color="textMuted">
          <PnlText pnl={{ pnlKrw: changeKrw }} />
          {`  ${t('wallet.profitLoss.includesTransfers')}`}
        </AppText>
      </Column>
      <LoadableContent
        loadable={points}
        skeleton={<BlocksSkeleton height={CHART_HEIGHT} />}
      >
        {data => (
          <Column gap={4}>
            <ValueChart
              points={data}
              height={CHART_HEIGHT}
              cursorIndex={cursorIndex}
              onCursorChange={setCursorIndex}
            />
            <Row gap={8} justify="space-between">
              <AppText size={12} color="textMuted">
                {firstPoint && data.length > 1
                  ? formatEventTime(firstPoint.ts)
                  : t('wallet.profitLoss.noHistory')}
              </AppText>
              <AppText size={12} color="textMuted">
                {t('wallet.profitLoss.now')}
              </AppText>
            </Row>
          </Column>
        )}
      </LoadableContent>
      <PillSwitch
        options={VALUE_RANGES.map(value => ({
          value,
          label: t(`wallet.profitLoss.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
    </Column>
  );
}
