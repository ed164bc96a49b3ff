import { useMutation } from '@tanstack/react-query';
import type { RefusalError } from '../../../../domain/core/RefusalError';
import { requireOrder } from '../../../../domain/trading/commands';
import { getRemainingQty } from '../../../../domain/trading/order/orderAmounts';
import type { Order, OrderTerms } from '../../../../domain/trading/types';
import { useCallFunction } from '../../../hooks/useCallFunction';
import { useIdempotencyKeys } from '../../../hooks/useIdempotencyKeys';
import { useServices } from '../../../hooks/useServices';

function createCommand(terms: OrderTerms, replacedOrder: Order | undefined) {
  if (!replacedOrder) {
    return { type: 'place' as const, ...terms };
  }
  // An unchanged quantity is omitted, so that a fill since the ticket opened
  // reduces the replacement instead of being ordered again.
  const qty =
    terms.qty === getRemainingQty(replacedOrder) ? undefined : terms.qty;
  return {
    type: 'amend' as const,
    marketId: terms.marketId,
    orderId: replacedOrder.id,
    price: terms.price,
    qty,
  };
}

/** Sending the same terms again, before an answer, cannot add a second order. */
export function useOrderSubmission(replacedOrder: Order | undefined) {
  const { haptics } = useServices();
  const callFunction = useCallFunction();
  const keys = useIdempotencyKeys();
  return useMutation<Order, RefusalError, OrderTerms>({
    async mutationFn(terms) {
      const command = {
        ...createCommand(terms, replacedOrder),
        idempotencyKey: keys.getKey(terms),
      };
      const response = await callFunction('executeOrderCommands', {
        commands: [command],
      });
      keys.releaseKey(terms);
      return requireOrder(response);
    },
    onSettled: order =>
      haptics.playFeedback(
        order && order.state !== 'rejected' ? 'success' : 'error',
      ),
  });
}
