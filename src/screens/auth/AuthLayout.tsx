import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { PAGE_MARGIN, radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Entrance } from './Entrance';
import { LanguageToggle } from './LanguageToggle';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface AuthLayoutProps {
  /** Hidden while the keyboard is open, to leave room for the form. */
  heading: ReactNode;
  /** The form, inside the raised card. */
  children?: ReactNode;
  /** Ends the card, or stays above the keyboard while that is open. */
  primaryAction: ReactNode;
  secondaryAction?: ReactNode;
  /** Text buttons below the card. */
  links?: ReactNode;
}

/** The page of Sign in, Sign up and their neighbours: two discs and a card. */
export function AuthLayout({
  heading,
  children,
  primaryAction,
  secondaryAction,
  links,
}: AuthLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompactScreen();

  return (
    <View style={styles.page}>
      <Screen
        footer={isKeyboardVisible && primaryAction}
        header={
          <Row justify="space-between" style={styles.header}>
            <View style={[styles.disc, styles.topDisc]} />
            <IconButton
              icon="chevron-left"
              iconSize={28}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
            <LanguageToggle />
          </Row>
        }
      >
        <View style={[styles.disc, styles.bottomDisc]} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Entrance index={0}>
            {!isKeyboardVisible && (
              <Column
                align="center"
                gap={isCompact ? 4 : 12}
                style={!isCompact && styles.regularHeading}
              >
                {heading}
              </Column>
            )}
          </Entrance>
          <Entrance index={1}>
            <Column
              gap={isCompact ? 8 : 16}
              style={[styles.card, isCompact && styles.compactCard]}
            >
              {children}
              {!isKeyboardVisible && primaryAction}
              {secondaryAction}
            </Column>
          </Entrance>
          <Entrance index={2}>{links}</Entrance>
        </ScrollView>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Clips the discs, which would overlap the next screen as it slides in.
  page: { flex: 1, overflow: 'hidden' },
  header: { minHeight: 52, paddingLeft: 4, paddingRight: PAGE_MARGIN },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  topDisc: {
    width: 190,
    top: -100,
    right: -50,
    backgroundColor: colors.warningTint,
  },
  bottomDisc: {
    width: 140,
    bottom: -70,
    left: -40,
    backgroundColor: colors.surface,
  },
  content: { gap: 12, paddingHorizontal: PAGE_MARGIN, paddingBottom: 16 },
  regularHeading: { paddingVertical: 14 },
  card: {
    padding: 24,
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 12px 24px -6px ${colors.shadow}`,
  },
  compactCard: { padding: 16, borderRadius: radius.sheet },
}));
