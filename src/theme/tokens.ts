import { Platform } from 'react-native';

export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 24 | 32;

export const PAGE_MARGIN = 20;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

export const size = { touchTarget: 44, button: 52, field: 56, listRow: 64 };

/** Keyed by font size. */
export const lineHeights = {
  12: 16,
  13: 18,
  14: 20,
  16: 22,
  18: 24,
  24: 32,
  32: 40,
};

/** Keyed by weight. Each name is a font file's PostScript name. */
export const fontFamilies = {
  400: 'Pretendard-Regular',
  500: 'Pretendard-Medium',
  600: 'Pretendard-SemiBold',
  700: 'Pretendard-Bold',
};

/**
 * For addresses, keys and ids. Pretendard draws an x between digits as ×, and
 * its I and l look alike.
 */
export const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

export type FontSize = keyof typeof lineHeights;
export type FontWeight = keyof typeof fontFamilies;

/** The largest system text scale that the layouts are built for. */
export const MAX_FONT_SCALE = 1.3;
