import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import { useCallMutation } from '../../hooks/useCallMutation';
import { translateError } from '../../i18n/translateError';
import { size } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface DeleteAlertButtonProps {
  alertId: string;
  description: string;
}

export function DeleteAlertButton({
  alertId,
  description,
}: DeleteAlertButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deletion = useCallMutation('deletePriceAlert');

  // Awaited, because the row usually unmounts before the call is answered.
  async function deleteAlert() {
    try {
      await deletion.mutateAsync({ alertId });
      showToast({ title: t('priceAlerts.deleted'), message: description });
    } catch (error) {
      showToast({
        tone: 'error',
        title: t('priceAlerts.deleteFailed'),
        message: translateError(t, error),
      });
    }
  }

  return deletion.isPending ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textMuted}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon="trash-can-outline"
      iconSize={22}
      color="textMuted"
      label={t('priceAlerts.delete', { description })}
      onPress={deleteAlert}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: size.touchTarget } });
