import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { useAmountMask } from '../hooks/useAmountMask';

const LARGE_FONT_SIZES = [32, 24] as const;
const MIN_FONT_SIZE = 18;

/** The width of a bold figure, as a fraction of the font size. */
const FIGURE_WIDTH_RATIO = 0.58;

/** The page margins, a card's padding and the unit. */
const RESERVED_WIDTH = 130;

interface HeadlineAmountProps {
  /** Already formatted. */
  amount: string;
  symbol: string;
}

/** An amount in the largest font size that fits one line. */
export function HeadlineAmount({ amount, symbol }: HeadlineAmountProps) {
  const { width, fontScale } = useWindowDimensions();
  const text = useAmountMask().maskAmount(amount);
  const maxFontSize =
    (width - RESERVED_WIDTH) /
    (text.length * FIGURE_WIDTH_RATIO * Math.min(fontScale, MAX_FONT_SCALE));
  return (
    <AppText
      size={LARGE_FONT_SIZES.find(size => size <= maxFontSize) ?? MIN_FONT_SIZE}
      weight={700}
    >
      {`${text} `}
      <AppText size={16} weight={500} color="textMuted">
        {symbol}
      </AppText>
    </AppText>
  );
}
