import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showToast } from '../../../components/ToastHost';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useServices } from '../../../hooks/useServices';
import { translateError } from '../../../i18n/translateError';

export function CancelWithdrawalButton({ transferId }: { transferId: string }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCallMutation('cancelWithdrawal');

  // The live transfer can unmount this button before the call returns, so both
  // outcomes are toasts.
  async function cancelWithdrawal() {
    try {
      await cancellation.mutateAsync({ transferId });
      haptics.playFeedback('success');
      showToast({ title: t('transfers.detail.cancelled') });
    } catch (error) {
      showToast({
        tone: 'error',
        title: t('transfers.detail.notCancelled'),
        message: translateError(t, error),
      });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('transfers.detail.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('transfers.detail.cancelTitle')}
        message={t('transfers.detail.cancelMessage')}
        confirmLabel={t('transfers.detail.confirmCancel')}
        confirmVariant="danger"
        cancelLabel={t('transfers.detail.keep')}
        isLoading={cancellation.isPending}
        onConfirm={cancelWithdrawal}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
