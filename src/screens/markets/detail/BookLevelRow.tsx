import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { formatPrice } from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { BookLevel, Side } from '../../../../domain/trading/types';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { getSideColor } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { formatMarketQty } from './formatMarketQty';

export const BOOK_ROW_HEIGHT = 34;

const MIN_BAR_SCALE = 0.01;

interface BookLevelRowProps extends BookLevel {
  side: Side;
  tickSize: DecimalString;
  /** The quantity of a full-width bar. Shared, so a change renders no row. */
  depthScale: DerivedValue<number>;
  hasOwnOrder: boolean;
  onSelect: (levelSide: Side, price: DecimalString) => void;
}

export const BookLevelRow = memo(function BookLevelRow({
  side,
  price,
  qty,
  tickSize,
  depthScale,
  hasOwnOrder,
  onSelect,
}: BookLevelRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const barStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: clamp(Number(qty) / depthScale.get(), MIN_BAR_SCALE, 1) },
    ],
  }));
  const texts = {
    price: formatPrice(price, tickSize),
    qty: formatMarketQty(qty),
  };
  const label = t(`markets.book.level.${side}`, texts);
  return (
    <Touchable
      aria-label={
        hasOwnOrder ? `${label}, ${t('markets.book.ownOrder')}` : label
      }
      onPress={() => onSelect(side, price)}
      style={[styles.row, side === 'buy' && styles.bidRow]}
    >
      <Animated.View
        style={[
          styles.bar,
          side === 'buy' ? styles.bidBar : styles.askBar,
          barStyle,
        ]}
      />
      <AppText
        size={isCompact ? 13 : 14}
        weight={600}
        color={getSideColor(side)}
        style={styles.price}
      >
        {texts.price}
      </AppText>
      {hasOwnOrder && <View style={styles.ownOrderDot} />}
      <AppText
        size={isCompact ? 12 : 13}
        align={side === 'buy' ? 'left' : 'right'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.qty}
      >
        {texts.qty}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { height: BOOK_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  bidRow: { flexDirection: 'row-reverse' },
  bar: { position: 'absolute', top: 1, bottom: 1, left: 0, right: 0 },
  bidBar: { transformOrigin: 'right', backgroundColor: colors.priceUpTint },
  askBar: { transformOrigin: 'left', backgroundColor: colors.priceDownTint },
  price: { flexShrink: 0, paddingHorizontal: 5 },
  qty: { flex: 1 },
  ownOrderDot: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
}));
