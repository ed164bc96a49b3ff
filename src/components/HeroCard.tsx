import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palettes } from '../theme/palette';
import { PAGE_MARGIN } from '../theme/tokens';
import { DarkThemeScope } from './DarkThemeScope';

/** The dark gradient card that heads a tab. Its children get the dark theme. */
export function HeroCard({ children }: { children: ReactNode }) {
  const gradientId = useId();
  return (
    <View style={styles.card}>
      {/* A native shape caches a percentage size; a view box follows resizing. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={palettes.dark.border} />
            <Stop offset="1" stopColor={palettes.dark.background} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.content}>
        <DarkThemeScope>{children}</DarkThemeScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    backgroundColor: palettes.dark.surface,
  },
  content: { padding: PAGE_MARGIN },
});
