import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Row } from '../../../components/Layout';
import { useTheme } from '../../../theme/useTheme';
import { WELCOME_PAGES } from './welcomePages';

function PageDot({ isActive }: { isActive: boolean }) {
  const { colors } = useTheme();
  const backgroundColor = isActive ? colors.accent : colors.disabled;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? 24 : 8),
  }));
  return (
    <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />
  );
}

export function PageDots({ pageIndex }: { pageIndex: number }) {
  return (
    <Row gap={8} justify="center">
      {WELCOME_PAGES.map(({ name }, index) => (
        <PageDot key={name} isActive={index === pageIndex} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { height: 8, borderRadius: 4 } });
