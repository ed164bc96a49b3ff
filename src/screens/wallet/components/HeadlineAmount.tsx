import { AppText } from '../../../components/AppText';
import type { FontSize } from '../../../theme/tokens';
import { useAmountMask } from '../hooks/useAmountMask';

interface HeadlineAmountProps {
  /** Already formatted. */
  amount: string;
  symbol: string;
}

/** The largest size at which `characterCount` figures fit a 320-point screen. */
function selectFontSize(characterCount: number): FontSize {
  if (characterCount > 16) {
    return 18;
  }
  return characterCount > 11 ? 24 : 32;
}

export function HeadlineAmount({ amount, symbol }: HeadlineAmountProps) {
  const text = useAmountMask().maskAmount(amount);
  return (
    <AppText
      size={selectFontSize(text.length)}
      weight={700}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {`${text} `}
      <AppText size={16} weight={500} color="textMuted">
        {symbol}
      </AppText>
    </AppText>
  );
}
