import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { formatPrice } from '../../../../../domain/format/amounts';
import { Decimal } from '../../../../../domain/money/decimal';
import { createThemedStyles } from '../../../../theme/useTheme';
import { formatCandleTime } from '../chartFormat';
import {
  getLabelSpan,
  LABEL_HEIGHT,
  LABEL_PADDING,
} from '../geometry/paneLayout';
import type { PlotCandle } from '../geometry/plotCandles';
import { ChartText } from '../labels/ChartText';
import { LabelRow } from '../labels/LabelRow';
import type { LayerProps } from '../layerProps';
import { CandleTooltip } from './CandleTooltip';

const TIME_TAG_WIDTH = 120;

interface CrosshairProps extends LayerProps {
  candle: PlotCandle;
  touchY: number;
}

/** Views rather than SVG shapes: changing a shape repaints the whole canvas. */
export function Crosshair({ model, frame, candle, touchY }: CrosshairProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { layout, market, interval } = model;
  const { plotWidth } = frame;
  const span = getLabelSpan(layout.pricePane);
  const x = frame.toX(candle.index);
  const y = clamp(touchY, span.top, span.bottom);
  const price = Decimal.max(frame.priceScale.toValue(y), 0).toNearest(
    market.tickSize,
  );
  return (
    <>
      <View
        style={[
          styles.line,
          { left: x - 0.5, width: 1, height: layout.timeAxisTop },
        ]}
      />
      <View
        style={[styles.line, { top: y - 0.5, width: plotWidth, height: 1 }]}
      />
      <LabelRow y={y} left={plotWidth + LABEL_PADDING}>
        <ChartText color="onPrimary" background="primary">
          {formatPrice(price, market.tickSize)}
        </ChartText>
      </LabelRow>
      <View style={[styles.timeAxisCover, { top: layout.timeAxisTop }]} />
      <LabelRow
        y={layout.height - LABEL_HEIGHT / 2}
        left={Math.max(0, x - TIME_TAG_WIDTH / 2)}
        width={TIME_TAG_WIDTH}
        justifyContent="center"
      >
        <ChartText color="onPrimary" background="primary">
          {formatCandleTime(t, candle.openTime, interval)}
        </ChartText>
      </LabelRow>
      <View
        style={[
          styles.tooltipArea,
          {
            top: span.top - LABEL_HEIGHT / 2,
            width: plotWidth,
            alignItems: x < plotWidth / 2 ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <CandleTooltip candle={candle.source} tickSize={market.tickSize} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    backgroundColor: colors.textMuted,
    opacity: 0.7,
  },
  timeAxisCover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  tooltipArea: { position: 'absolute', paddingHorizontal: LABEL_PADDING },
}));
