import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, size } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface HeaderProps {
  title: string;
  /** `IconButton`s at the right edge. */
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({
  title,
  actions,
  leading,
}: HeaderProps & { leading?: ReactNode }) {
  return (
    <Row style={[styles.header, styles.tabHeader]}>
      <Row fill gap={8}>
        {leading}
        <AppText role="heading" size={24} weight={700} numberOfLines={1}>
          {title}
        </AppText>
      </Row>
      {actions}
    </Row>
  );
}

interface StackHeaderProps extends HeaderProps {
  subtitle?: string;
  /** Replaces going back, for a screen that has steps. */
  onBack?: () => void;
}

/** The back button and centred title of a pushed screen. */
export function StackHeader({
  title,
  subtitle,
  actions,
  onBack,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Row fill style={styles.side}>
        <IconButton
          icon="chevron-left"
          iconSize={28}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </Row>
      <AppText role="heading" size={16} weight={600} numberOfLines={1}>
        {title}
        {subtitle !== undefined && (
          <AppText size={13} color="textMuted">{` ${subtitle}`}</AppText>
        )}
      </AppText>
      <Row fill justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: 4, paddingRight: 10 },
  tabHeader: { paddingLeft: PAGE_MARGIN },
  side: { minWidth: size.touchTarget },
});
