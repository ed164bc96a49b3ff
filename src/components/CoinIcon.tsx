import { Image, View, type ImageSourcePropType } from 'react-native';
import ADA from '../../assets/coins/ada.png';
import BTC from '../../assets/coins/btc.png';
import DOGE from '../../assets/coins/doge.png';
import ETH from '../../assets/coins/eth.png';
import LINK from '../../assets/coins/link.png';
import LTC from '../../assets/coins/ltc.png';
import SOL from '../../assets/coins/sol.png';
import TRX from '../../assets/coins/trx.png';
import USDT from '../../assets/coins/usdt.png';
import XLM from '../../assets/coins/xlm.png';
import XRP from '../../assets/coins/xrp.png';
import ZIL from '../../assets/coins/zil.png';
import { KRW } from '../../domain/reference/types';
import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { IconDisc } from './IconDisc';

const COIN_IMAGES: Record<string, ImageSourcePropType> = {
  ADA,
  BTC,
  DOGE,
  ETH,
  LINK,
  LTC,
  SOL,
  TRX,
  USDT,
  XLM,
  XRP,
  ZIL,
};

export function CoinIcon({
  symbol,
  size = 36,
}: {
  symbol: string;
  size?: number;
}) {
  const styles = useStyles();
  const image = COIN_IMAGES[symbol];
  if (symbol === KRW) {
    return (
      <IconDisc
        name="currency-krw"
        size={size}
        color="onPrimary"
        background="primary"
      />
    );
  }
  if (!image) {
    return <IconDisc name="circle-multiple-outline" size={size} />;
  }
  return (
    <View aria-hidden style={[styles.outline, { width: size }]}>
      <Image source={image} style={{ width: size, height: size }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  // Keeps a black logo visible on the dark background.
  outline: {
    borderRadius: radius.pill,
    boxShadow:
      colorScheme === 'dark' ? `0 0 0 1px ${colors.border}` : undefined,
  },
}));
