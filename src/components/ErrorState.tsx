import { useTranslation } from 'react-i18next';
import { toRefusalError } from '../../domain/core/RefusalError';
import { translateError } from '../i18n/translateError';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = toRefusalError(error).code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
