import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MFA_CODE_LENGTH } from '../../../domain/auth/schemas';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { radius, size } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 50;

interface CodeBoxesProps {
  code: string;
  /** Shakes the boxes and outlines them in the error colour. */
  isInvalid: boolean;
}

export function CodeBoxes({ code, isInvalid }: CodeBoxesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useIsCompactScreen() ? size.touchTarget : size.field;
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  useEffect(() => {
    if (isInvalid) {
      const steps = SHAKE_OFFSETS.map(offset =>
        withTiming(offset, { duration: SHAKE_STEP_MS }),
      );
      offsetX.set(withSequence(...steps));
    }
  }, [isInvalid, offsetX]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-label={t('auth.code.progress', { digitCount: code.length })}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: MFA_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            { height },
            index === code.length && styles.activeBox,
            isInvalid && styles.invalidBox,
          ]}
        >
          <AppText size={24} weight={600}>
            {code[index]}
          </AppText>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  box: {
    width: `${100 / MFA_CODE_LENGTH}%`,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activeBox: { borderWidth: 2, borderColor: colors.text },
  invalidBox: { borderColor: colors.error },
}));
