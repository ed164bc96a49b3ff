import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { InsetPanel } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Notice } from '../../../components/Notice';
import { SheetBody } from '../../../components/SheetPanel';
import { formatAverageKrwPrice } from '../orderFormat';
import type { OrderForm } from './useOrderForm';
import { useTradingBlock } from './useTradingBlock';

interface PriceWarningProps {
  form: OrderForm;
  onConfirm: () => void;
  onEdit: () => void;
}

/** Asks again before an order that would fill over 5% from its reference price. */
export function PriceWarning({
  form: { terms, preview, context },
  onConfirm,
  onEdit,
}: PriceWarningProps) {
  const { t } = useTranslation();
  const block = useTradingBlock(context);
  const deviation = preview?.priceDeviation;
  const referenceType = deviation?.referenceType ?? 'lastPrice';
  return (
    <SheetBody
      footer={
        <>
          {block ? (
            <Notice {...block} />
          ) : (
            <Button
              variant="secondary"
              label={t('ticket.warning.confirm')}
              disabled={!terms}
              onPress={onConfirm}
            />
          )}
          {/* Where Confirm was, so that a double tap cannot skip the warning. */}
          <Button label={t('ticket.editOrder')} onPress={onEdit} />
        </>
      }
    >
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title={t('ticket.warning.title')}
        message={t(`ticket.warning.messages.${referenceType}`)}
      />
      {deviation && (
        <InsetPanel>
          <KeyValueRow
            label={t(
              referenceType === 'stopPrice'
                ? 'orders.stopPrice'
                : 'ticket.warning.lastPrice',
            )}
            value={formatAverageKrwPrice(deviation.referencePrice)}
          />
          <KeyValueRow
            emphasized
            label={t('ticket.averagePrice')}
            value={formatAverageKrwPrice(deviation.expectedPrice)}
          />
        </InsetPanel>
      )}
    </SheetBody>
  );
}
