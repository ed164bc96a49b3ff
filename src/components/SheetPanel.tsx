import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen';
import { PAGE_MARGIN, radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { CoverableView } from './CoverableView';
import { IconButton } from './IconButton';
import { FooterDivider, Row } from './Layout';
import { useScrollOverflow } from './useScrollOverflow';

export const SHEET_CLOSE_DURATION_MS = 220;
const HANDLE_HEIGHT = 20;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  /** Adds a heading and a close button. */
  title?: string;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Set when `children` renders its own `SheetBody`. */
  hasOwnBody?: boolean;
  children: ReactNode;
}

/** The scrolling content of a sheet, above its fixed footer. */
export function SheetBody({
  footer,
  children,
}: Pick<SheetProps, 'footer' | 'children'>) {
  const styles = useStyles();
  const paddingTop = useIsCompactScreen() ? 8 : 12;
  const { isOverflowing, measureProps } = useScrollOverflow();
  return (
    <>
      <ScrollView
        {...measureProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingTop }]}>
          {isOverflowing && <FooterDivider />}
          {footer}
        </View>
      ) : null}
    </>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: Pick<BottomSheetBackdropProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  hasOwnBody,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimOpacity = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.close({ duration: SHEET_CLOSE_DURATION_MS });
    }
  }, [isOpen]);

  useAndroidBack(isOpen ? onClose : undefined);

  return (
    <CoverableView
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimOpacity]}
      />
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        // Otherwise a screen reader gets the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        topInset={insets.top}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetView
          style={{
            maxHeight: windowHeight - insets.top - HANDLE_HEIGHT,
            paddingBottom: Math.max(insets.bottom, 12),
          }}
        >
          {title !== undefined && (
            <Row justify="space-between" style={styles.titleRow}>
              <AppText role="heading" size={18} weight={700}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                color="textMuted"
                onPress={onClose}
              />
            </Row>
          )}
          {hasOwnBody ? (
            children
          ) : (
            <SheetBody footer={footer}>{children}</SheetBody>
          )}
        </BottomSheetView>
      </BottomSheet>
    </CoverableView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  background: {
    marginHorizontal: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  titleRow: { paddingLeft: PAGE_MARGIN, paddingRight: 10, paddingBottom: 4 },
  content: { gap: 12, paddingHorizontal: PAGE_MARGIN },
  footer: { gap: 8, paddingHorizontal: PAGE_MARGIN },
}));
