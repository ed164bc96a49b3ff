import { useMemo, type ReactNode } from 'react';
import { createTheme } from '../theme/theme';
import { ThemeContext, useTheme } from '../theme/useTheme';

/** Gives its children the dark theme, for content on a dark surface. */
export function DarkThemeScope({ children }: { children: ReactNode }) {
  const { priceColorScheme } = useTheme();
  const theme = useMemo(
    () => createTheme('dark', priceColorScheme),
    [priceColorScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
