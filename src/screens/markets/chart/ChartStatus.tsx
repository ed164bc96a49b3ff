import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { StatusChip } from '../../../components/StatusChip';
import { PAGE_MARGIN } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface ChartStatusProps {
  isStale: boolean;
  isLoadingOlder: boolean;
  /** Present after a read has failed. */
  onRetry?: () => void;
}

/** Says, over candles that stay usable, that they are behind or incomplete. */
export function ChartStatus({
  isStale,
  isLoadingOlder,
  onRetry,
}: ChartStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isStale) {
    return (
      <View style={[styles.overlay, styles.badge]}>
        <StatusChip tone="warning" label={t('chart.stale')} />
      </View>
    );
  }
  if (onRetry) {
    return (
      <View style={styles.overlay}>
        <Notice
          tone="error"
          message={t('chart.partialFailure')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    );
  }
  return (
    isLoadingOlder && (
      <View style={[styles.overlay, styles.badge]}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textMuted}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 92,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
  },
  badge: { alignItems: 'center', pointerEvents: 'none' },
});
