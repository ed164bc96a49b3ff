import { clamp } from 'react-native-reanimated';
import { formatPrice } from '../../../../../domain/format/amounts';
import type { ColorName } from '../../../../theme/theme';
import { formatLevelPrice } from '../chartFormat';
import type { LevelLayout } from '../geometry/levelLayout';
import { getLabelSpan, LABEL_PADDING } from '../geometry/paneLayout';
import type { LayerProps } from '../layerProps';
import { PRICE_LEVEL_COLORS } from '../priceLevels';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

const MIN_LABEL_DISTANCE = 16;

interface AxisLabel {
  y: number;
  text: string;
  color?: ColorName;
  background?: ColorName;
}

/** Where two labels would overlap, keeps the earlier one. */
function removeOverlaps(labels: readonly AxisLabel[]): AxisLabel[] {
  const keptLabels: AxisLabel[] = [];
  for (const label of labels) {
    if (
      keptLabels.every(({ y }) => Math.abs(y - label.y) >= MIN_LABEL_DISTANCE)
    ) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}

interface PriceAxisProps extends LayerProps {
  levelLayout: LevelLayout;
  isStale: boolean;
}

/** The last price, the user's levels, grid prices and oscillator guides. */
export function PriceAxis({
  model,
  frame,
  levelLayout,
  isStale,
}: PriceAxisProps) {
  const { lastCandle, market, layout } = model;
  const { priceScale, plotWidth } = frame;
  const span = getLabelSpan(layout.pricePane);
  const directionFill = lastCandle.isUp ? 'buyButton' : 'sellButton';

  const priceLabels = removeOverlaps([
    {
      y: clamp(priceScale.toY(lastCandle.close), span.top, span.bottom),
      text: formatPrice(lastCandle.source.close, market.tickSize),
      color: isStale ? 'background' : 'onFill',
      background: isStale ? 'textMuted' : directionFill,
    },
    ...levelLayout.rows.map(({ y, levels: [level] }) => ({
      y,
      text: formatLevelPrice(level, market),
      ...PRICE_LEVEL_COLORS[level.kind],
    })),
    ...frame.priceTicks.map(price => ({
      y: priceScale.toY(Number(price)),
      text: formatPrice(price, market.tickSize),
    })),
  ]);
  const guideLabels = frame.oscillators.flatMap(({ plot, scale }) =>
    (plot.guides ?? []).map((guide): AxisLabel => ({
      y: scale.toY(guide),
      text: String(guide),
    })),
  );

  return [...guideLabels, ...priceLabels].map(
    ({ y, text, color, background }, index) => (
      // A tag has padding of its own, so the digits of all labels align.
      <LabelRow
        key={index}
        y={y}
        left={plotWidth + (background ? 1 : 2) * LABEL_PADDING}
      >
        <ChartText color={color} background={background}>
          {text}
        </ChartText>
      </LabelRow>
    ),
  );
}
