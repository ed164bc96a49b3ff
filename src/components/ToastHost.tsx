import { useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { DarkThemeScope } from './DarkThemeScope';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { TONES, type Tone } from './tones';

const VISIBLE_DURATION_MS = 3500;

interface ToastContent {
  title: string;
  message?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'card',
    props: { content },
    visibilityTime: VISIBLE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    `${content.title} ${content.message ?? ''}`,
  );
}

function ToastCard({ content }: { content: ToastContent }) {
  const styles = useStyles();
  const { color, icon } = TONES[content.tone ?? 'success'];
  const remainingTime = useSharedValue(1);
  useEffect(() => {
    remainingTime.set(1);
    remainingTime.set(
      withTiming(0, { duration: VISIBLE_DURATION_MS, easing: Easing.linear }),
    );
  }, [content, remainingTime]);
  const barWidth = useAnimatedStyle(() => ({
    width: `${remainingTime.get() * 100}%`,
  }));

  return (
    <Pressable
      role="alert"
      onPress={() => {
        Toast.hide();
        content.onPress?.();
      }}
      style={styles.card}
    >
      <Row gap={12} style={styles.content}>
        <Icon name={icon} color={color} />
        <Column fill gap={2}>
          <AppText weight={600}>{content.title}</AppText>
          {content.message !== undefined && (
            <AppText size={13} color="textMuted">
              {content.message}
            </AppText>
          )}
        </Column>
      </Row>
      <Animated.View style={[styles.bar, barWidth]} />
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  // The library mounts its `success` type until the first toast.
  success: () => null,
  card: ({ props, isVisible }) =>
    isVisible && (
      <DarkThemeScope>
        <ToastCard content={props.content} />
      </DarkThemeScope>
    ),
};

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 8} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: 16,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 16px -8px ${colors.shadow}`,
  },
  content: { paddingHorizontal: 16, paddingVertical: 12 },
  bar: { height: 3, backgroundColor: colors.accent },
}));
