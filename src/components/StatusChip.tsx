import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

export function StatusChip({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      <AppText size={12} weight={600} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
});
