import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LABEL_HEIGHT } from '../geometry/paneLayout';
import { rankTimeTicks, selectTimeTicks } from '../geometry/timeTicks';
import type { LayerProps } from '../layerProps';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

const LABEL_WIDTH = 64;

/** A label nearer to the left edge would be cut off. */
const MIN_LABEL_X = 20;

export function TimeAxis({ model, frame }: LayerProps) {
  const { t } = useTranslation();
  const { candles, interval, layout } = model;
  const minIndexGap = Math.ceil(LABEL_WIDTH / frame.candleSpacing);
  const rankedTicks = useMemo(
    () => rankTimeTicks(candles, interval),
    [candles, interval],
  );
  const ticks = useMemo(
    () => selectTimeTicks(rankedTicks, minIndexGap),
    [rankedTicks, minIndexGap],
  );

  return ticks
    .map(tick => ({ ...tick, x: frame.toX(tick.index) }))
    .filter(({ x }) => x >= MIN_LABEL_X && x <= frame.plotWidth)
    .map(({ date, period, x }) => (
      <LabelRow
        key={date.getTime()}
        y={layout.height - LABEL_HEIGHT / 2}
        left={x - LABEL_WIDTH / 2}
        width={LABEL_WIDTH}
        justifyContent="center"
      >
        <ChartText>
          {format(date, t(`chart.axisPatterns.${period.unit}`))}
        </ChartText>
      </LabelRow>
    ));
}
