import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { MAX_FONT_SCALE, lineHeights } from '../../../theme/tokens';
import { Entrance } from '../Entrance';
import { BackgroundGlow } from './BackgroundGlow';
import { PageDots } from './PageDots';
import { PictureCard } from './PictureCard';
import { useCarousel } from './useCarousel';
import { PAGE_COUNT, WELCOME_PAGES, wrapPosition } from './welcomePages';

const REGULAR_LAYOUT = {
  cardHeightRatio: 0.39,
  titleSize: 32,
  messageSize: 16,
  gap: 24,
} as const;
const COMPACT_LAYOUT = {
  cardHeightRatio: 0.34,
  titleSize: 24,
  messageSize: 14,
  gap: 8,
} as const;

export function WelcomeCarousel() {
  const { t } = useTranslation();
  const layout = useIsCompactScreen() ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const { height, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  // Fits the longest message, so that the strip does not move as pages change.
  const messageLineCount = textScale > 1 ? 3 : 2;
  const messageHeight =
    messageLineCount * lineHeights[layout.messageSize] * textScale;
  const cardHeight = (height * layout.cardHeightRatio) / textScale;
  const cardWidth = (cardHeight * 3) / 4;
  const { position, nearestPosition, moveToPosition, dragGesture } =
    useCarousel(cardWidth);
  const pageIndex = wrapPosition(nearestPosition);
  const page = WELCOME_PAGES[pageIndex] ?? WELCOME_PAGES[0];

  return (
    <Column justify="center" gap={layout.gap} style={styles.carousel}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('auth.welcome.position', {
            page: pageIndex + 1,
            pageCount: PAGE_COUNT,
          })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveToPosition(
              nearestPosition +
                (nativeEvent.actionName === 'increment' ? 1 : -1),
            )
          }
          style={[styles.strip, { height: cardHeight }]}
        >
          <BackgroundGlow color={page.glowColor} size={cardHeight * 2} />
          {WELCOME_PAGES.map(({ name, Illustration }, index) => (
            <PictureCard
              key={name}
              index={index}
              width={cardWidth}
              position={position}
            >
              <Illustration />
            </PictureCard>
          ))}
        </View>
      </GestureDetector>
      <Entrance key={page.name} index={0}>
        <Column gap={8} style={styles.caption}>
          <AppText
            role="heading"
            size={layout.titleSize}
            weight={700}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {t(`auth.welcome.pages.${page.name}.title`)}
          </AppText>
          <AppText
            size={layout.messageSize}
            color="textMuted"
            align="center"
            style={{ minHeight: messageHeight }}
          >
            {t(`auth.welcome.pages.${page.name}.message`)}
          </AppText>
        </Column>
      </Entrance>
      <PageDots pageIndex={pageIndex} />
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 1 },
  strip: { alignItems: 'center', justifyContent: 'center' },
  caption: { paddingHorizontal: 20, paddingTop: 4 },
});
