import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useCallMutation } from '../../../hooks/useCallMutation';

export function CancelChangeButton({ changeId }: { changeId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCallMutation('cancelBankAccountChange');

  function closeSheet() {
    setIsConfirming(false);
    cancellation.reset();
  }

  return (
    <>
      <Button
        label={t('kyc.bank.cancelRequest')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('kyc.bank.cancelTitle')}
        message={t('kyc.bank.cancelMessage')}
        confirmLabel={t('kyc.bank.confirmCancel')}
        cancelLabel={t('kyc.bank.keepRequest')}
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() =>
          cancellation.mutate({ changeId }, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}
