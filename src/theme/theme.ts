import { palettes } from './palette';

export type ColorScheme = keyof typeof palettes;

/** Names the colours of a rise and a fall. Korean exchanges use red, blue. */
export type PriceColorScheme = 'redBlue' | 'greenRed';

export function createTheme(
  colorScheme: ColorScheme,
  priceColorScheme: PriceColorScheme,
) {
  const palette = palettes[colorScheme];
  const red = {
    text: palette.error,
    tint: palette.errorTint,
    fill: palette.redFill,
  };
  const blue = {
    text: palette.info,
    tint: palette.infoTint,
    fill: palette.blueFill,
  };
  const green = {
    text: palette.success,
    tint: palette.successTint,
    fill: palette.greenFill,
  };
  const [up, down] =
    priceColorScheme === 'redBlue' ? [red, blue] : [green, red];
  return {
    colorScheme,
    priceColorScheme,
    colors: {
      ...palette,
      priceUp: up.text,
      priceUpTint: up.tint,
      buyButton: up.fill,
      priceDown: down.text,
      priceDownTint: down.tint,
      sellButton: down.fill,
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type ColorName = keyof Theme['colors'];

/** `change` is a decimal string. */
export function getChangeColor(change: string | undefined): ColorName {
  if (change === undefined || !/[1-9]/.test(change)) {
    return 'textMuted';
  }
  return change.startsWith('-') ? 'priceDown' : 'priceUp';
}

export function getSideColor(side: 'buy' | 'sell'): ColorName {
  return side === 'buy' ? 'priceUp' : 'priceDown';
}
