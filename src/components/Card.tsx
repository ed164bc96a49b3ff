import type { ComponentProps } from 'react';
import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Column } from './Layout';

type PanelProps = ComponentProps<typeof Column>;

/** An outlined container. */
export function Card({ style, ...columnProps }: PanelProps) {
  return <Column gap={12} {...columnProps} style={[useStyles().card, style]} />;
}

/** A grey container, for figures inside a card or a sheet. */
export function InsetPanel({ style, ...columnProps }: PanelProps) {
  return <Column gap={8} {...columnProps} style={[useStyles().inset, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  inset: {
    padding: 12,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
