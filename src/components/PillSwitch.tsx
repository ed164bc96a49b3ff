import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SwitchProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const THUMB_COLORS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  buy: { fill: 'buyButton', text: 'onFill' },
  sell: { fill: 'sellButton', text: 'onFill' },
} as const;

const SLIDE_DURATION_MS = 160;

export function PillSwitch<Value extends string>({
  options,
  value,
  onChange,
  variant = 'primary',
}: SwitchProps<Value> & { variant?: keyof typeof THUMB_COLORS }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const thumbColors = THUMB_COLORS[variant];
  const widthPercent = 100 / options.length;
  const leftPercent =
    widthPercent * options.findIndex(option => option.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, {
      duration: SLIDE_DURATION_MS,
    }),
  }));

  return (
    <View style={styles.track}>
      <View role="tablist" style={styles.options}>
        <Animated.View
          style={[
            styles.thumb,
            {
              width: `${widthPercent}%`,
              backgroundColor: colors[thumbColors.fill],
            },
            thumbPosition,
          ]}
        />
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <AppText
                weight={isSelected ? 600 : 500}
                color={isSelected ? thumbColors.text : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  options: { flexDirection: 'row' },
  option: {
    flex: 1,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { position: 'absolute', top: 4, bottom: 4, borderRadius: radius.pill },
}));
