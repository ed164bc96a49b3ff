import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, type Spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { FooterDivider } from './Layout';
import { useRefreshControl } from './useRefreshControl';
import { useScrollOverflow } from './useScrollOverflow';

const CONTENT_BOTTOM_PADDING = 24;

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Actions that stay visible, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Set when the content scrolls behind the footer. */
  hasFooterDivider?: boolean;
  children: ReactNode;
}

/** A page inside the safe area, for content that scrolls by itself. */
export function Screen({
  header,
  footer,
  hasFooterDivider,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[styles.screen, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}
    >
      {/* Padding on Android too: an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            {hasFooterDivider && <FooterDivider />}
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  gap?: Spacing;
  onRefresh?: () => unknown;
}

/** A `Screen` that scrolls its children, within the page margins. */
export function ScrollScreen({
  gap = 16,
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const styles = useStyles();
  const { isOverflowing, measureProps } = useScrollOverflow(
    CONTENT_BOTTOM_PADDING,
  );
  return (
    <Screen hasFooterDivider={isOverflowing} {...screenProps}>
      <ScrollView
        {...measureProps}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, { gap }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  footer: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingVertical: 12 },
}));
