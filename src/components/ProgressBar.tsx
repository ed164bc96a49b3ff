import { View } from 'react-native';
import type { ColorName } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  bar: { height: 4, borderRadius: 2 },
}));
