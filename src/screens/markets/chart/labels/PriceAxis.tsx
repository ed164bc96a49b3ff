import { clamp } from 'react-native-reanimated';
import { formatPrice } from '../../../../../domain/format/amounts';
import { getLabelSpan, LABEL_PADDING } from '../geometry/paneLayout';
import type { LayerProps } from '../layerProps';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

/** A price label this close to the last-price tag would be partly covered. */
const MIN_TAG_DISTANCE = 15;

/** Grid prices, oscillator guides and the last price, right of the plot. */
export function PriceAxis({
  model,
  frame,
  isStale,
}: LayerProps & { isStale: boolean }) {
  const { lastCandle, market, layout } = model;
  const { priceScale, plotWidth } = frame;
  const span = getLabelSpan(layout.pricePane);
  const lastPriceY = clamp(
    priceScale.toY(lastCandle.close),
    span.top,
    span.bottom,
  );
  const directionFill = lastCandle.isUp ? 'buyButton' : 'sellButton';

  const priceLabels = frame.priceTicks
    .map(price => ({
      text: formatPrice(price, market.tickSize),
      y: priceScale.toY(Number(price)),
    }))
    .filter(({ y }) => Math.abs(y - lastPriceY) >= MIN_TAG_DISTANCE);
  const guideLabels = frame.oscillators.flatMap(({ plot, scale }) =>
    (plot.guides ?? []).map(guide => ({
      text: String(guide),
      y: scale.toY(guide),
    })),
  );

  return (
    <>
      {[...guideLabels, ...priceLabels].map(({ text, y }, index) => (
        <LabelRow key={index} y={y} left={plotWidth + 2 * LABEL_PADDING}>
          <ChartText>{text}</ChartText>
        </LabelRow>
      ))}
      <LabelRow y={lastPriceY} left={plotWidth + LABEL_PADDING}>
        <ChartText
          color={isStale ? 'background' : 'onFill'}
          background={isStale ? 'textMuted' : directionFill}
        >
          {formatPrice(lastCandle.source.close, market.tickSize)}
        </ChartText>
      </LabelRow>
    </>
  );
}
