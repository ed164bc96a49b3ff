import { formatPrice } from '../../../../../domain/format/amounts';
import { EXTREME_FIELDS } from '../geometry/chartFrame';
import type { LevelLayout } from '../geometry/levelLayout';
import { LABEL_HEIGHT, LABEL_PADDING } from '../geometry/paneLayout';
import type { PlotCandle } from '../geometry/plotCandles';
import type { LayerProps } from '../layerProps';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

/** From a mark's edge to its arrow, which sits on the candle's centre line. */
const ARROW_OFFSET = LABEL_PADDING + 4.5;

interface ExtremeMarksProps extends LayerProps {
  levelLayout: LevelLayout;
}

interface ExtremeMarkProps extends ExtremeMarksProps {
  candle: PlotCandle;
  field: 'high' | 'low' | 'close';
  side: 'above' | 'below';
}

/** The text runs towards the middle of the plot, so that no edge cuts it. */
function ExtremeMark({
  model,
  frame,
  levelLayout,
  candle,
  field,
  side,
}: ExtremeMarkProps) {
  const x = frame.toX(candle.index);
  const offsetY = side === 'above' ? -LABEL_HEIGHT / 2 : LABEL_HEIGHT / 2;
  const y = frame.priceScale.toY(candle[field]) + offsetY;
  const arrow = side === 'above' ? '↓' : '↑';
  const price = formatPrice(candle.source[field], model.market.tickSize);
  const isLeftHalf = x < frame.plotWidth / 2;
  const isBehindLevelLabel =
    isLeftHalf &&
    levelLayout.rows.some(row => Math.abs(row.y - y) < LABEL_HEIGHT);
  if (isBehindLevelLabel) {
    return null;
  }
  const rowPosition = isLeftHalf
    ? { left: x - ARROW_OFFSET }
    : { left: 0, width: x + ARROW_OFFSET };
  return (
    <LabelRow y={y} {...rowPosition} justifyContent="flex-end">
      <ChartText color="text" weight={400} background="background">
        {isLeftHalf ? `${arrow} ${price}` : `${price} ${arrow}`}
      </ChartText>
    </LabelRow>
  );
}

/** Marks the visible high and low, unless the series is flat. */
export function ExtremeMarks(props: ExtremeMarksProps) {
  const { model, frame } = props;
  const { highestCandle, lowestCandle } = frame;
  const { highField, lowField } = EXTREME_FIELDS[model.chartType];
  if (highestCandle[highField] === lowestCandle[lowField]) {
    return null;
  }
  return (
    <>
      <ExtremeMark
        {...props}
        candle={highestCandle}
        field={highField}
        side="above"
      />
      <ExtremeMark
        {...props}
        candle={lowestCandle}
        field={lowField}
        side="below"
      />
    </>
  );
}
