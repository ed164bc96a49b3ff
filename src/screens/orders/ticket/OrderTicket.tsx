import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutcomeUnknown } from '../../../../domain/core/RefusalError';
import type { TicketContext } from '../../../../domain/trading/ticket/previewOrder';
import type { OrderTerms } from '../../../../domain/trading/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { SheetBody } from '../../../components/SheetPanel';
import { openTab } from '../../../navigation/navigationRef';
import { PriceWarning } from './PriceWarning';
import { TicketForm } from './TicketForm';
import type { TicketRequest } from './ticketRequest';
import { TicketResult } from './TicketResult';
import { useOrderForm } from './useOrderForm';
import { useOrderSubmission } from './useOrderSubmission';

interface OrderTicketProps {
  request: TicketRequest;
  context: TicketContext;
  onClose: () => void;
}

/** The ticket's steps: form, price warning, unconfirmed call and result. */
export function OrderTicket({ request, context, onClose }: OrderTicketProps) {
  const { t } = useTranslation();
  const form = useOrderForm(request, context);
  const submission = useOrderSubmission(request.replacedOrder);
  const [isWarningShown, setIsWarningShown] = useState(false);
  // Kept until the server answers, because other terms would be a new order.
  const [unconfirmedTerms, setUnconfirmedTerms] = useState<OrderTerms>();

  function submitTerms(terms: OrderTerms) {
    setIsWarningShown(false);
    submission.mutate(terms, {
      onSuccess: () => setUnconfirmedTerms(undefined),
      onError(error) {
        if (isOutcomeUnknown(error)) {
          setUnconfirmedTerms(terms);
        }
      },
    });
  }

  function confirmOrder() {
    if (form.preview?.priceDeviation && !isWarningShown) {
      setIsWarningShown(true);
    } else if (form.terms) {
      submitTerms(form.terms);
    }
  }

  function openOrders() {
    onClose();
    openTab('Orders');
  }

  if (submission.data) {
    return (
      <TicketResult
        placedOrder={submission.data}
        onEdit={submission.reset}
        onClose={onClose}
      />
    );
  }
  if (unconfirmedTerms) {
    return (
      <SheetBody
        footer={
          <>
            <ErrorNotice error={submission.error} />
            <Button
              label={t('common.retry')}
              isLoading={submission.isPending}
              onPress={() => submitTerms(unconfirmedTerms)}
            />
            <Button
              variant="secondary"
              label={t('ticket.checkOrders')}
              onPress={openOrders}
            />
          </>
        }
      >
        <EmptyState
          icon="timer-sand"
          tone="warning"
          title={t('ticket.unconfirmedTitle')}
          message={t('ticket.unconfirmedMessage')}
        />
      </SheetBody>
    );
  }
  if (isWarningShown) {
    return (
      <PriceWarning
        form={form}
        onConfirm={confirmOrder}
        onEdit={() => setIsWarningShown(false)}
      />
    );
  }
  return (
    <TicketForm
      form={form}
      isSubmitting={submission.isPending}
      error={submission.error}
      onConfirm={confirmOrder}
    />
  );
}
