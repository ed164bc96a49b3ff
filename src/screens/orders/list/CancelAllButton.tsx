import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/trading/types';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { TextButton } from '../../../components/TextButton';
import { useCancelOrders } from '../useCancelOrders';

export function CancelAllButton({ orders }: { orders: readonly Order[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const cancellation = useCancelOrders();
  return (
    <>
      <TextButton
        label={t('orders.cancelAll.label')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('orders.cancelAll.title')}
        message={t('orders.cancelAll.message')}
        confirmLabel={t('orders.cancelAll.confirm', { count: orders.length })}
        cancelLabel={t('orders.cancelAll.keep')}
        isLoading={cancellation.isPending}
        onConfirm={() =>
          cancellation.mutate(orders, { onSuccess: () => setIsOpen(false) })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
