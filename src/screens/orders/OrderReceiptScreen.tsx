import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { LoadableContent } from '../../components/LoadableContent';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { useLiveDocument } from '../../hooks/useLiveData';
import type { ScreenProps } from '../../navigation/routes';
import { PAGE_MARGIN } from '../../theme/tokens';
import { ReceiptList } from './receipt/ReceiptList';
import { useAmendTicket } from './ticket/useAmendTicket';
import { useCancelOrders } from './useCancelOrders';

export function OrderReceiptScreen({ route }: ScreenProps<'OrderReceipt'>) {
  const { t } = useTranslation();
  const orderDocument = useLiveDocument('orders', route.params.orderId);
  const cancellation = useCancelOrders();
  const { amendOrder, amendTicket } = useAmendTicket();
  const order = orderDocument.data;

  return (
    <Screen
      header={<StackHeader title={t('orders.receipt.title')} />}
      hasFooterDivider
      footer={
        order?.isOpen && (
          <Row gap={8}>
            <Button
              fill
              variant="secondary"
              label={t('orders.amend')}
              onPress={() => amendOrder(order)}
            />
            <Button
              fill
              variant="secondary"
              label={t('orders.cancelOrder')}
              isLoading={cancellation.isPending}
              onPress={() => cancellation.mutate([order])}
            />
          </Row>
        )
      }
    >
      <LoadableContent
        loadable={orderDocument}
        skeleton={
          <Column style={{ paddingHorizontal: PAGE_MARGIN }}>
            <CardsSkeleton />
          </Column>
        }
      >
        {loadedOrder => loadedOrder && <ReceiptList order={loadedOrder} />}
      </LoadableContent>
      {amendTicket}
    </Screen>
  );
}
