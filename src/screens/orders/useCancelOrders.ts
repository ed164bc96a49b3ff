import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { splitIntoChunks } from '../../../domain/core/splitIntoChunks';
import { createCancelCommand } from '../../../domain/trading/commands';
import { MAX_COMMANDS_PER_CALL } from '../../../domain/trading/limits';
import type { Order } from '../../../domain/trading/types';
import { showToast } from '../../components/ToastHost';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';

/** Cancels orders, and reports the final states that the server returns. */
export function useCancelOrders() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const callFunction = useCallFunction();

  async function cancelOrders(orders: readonly Order[]): Promise<Order[]> {
    const finalOrders: Order[] = [];
    for (const chunk of splitIntoChunks(orders, MAX_COMMANDS_PER_CALL)) {
      const { results } = await callFunction('executeOrderCommands', {
        commands: chunk.map(createCancelCommand),
      });
      finalOrders.push(
        ...results.flatMap(result => ('order' in result ? [result.order] : [])),
      );
    }
    return finalOrders;
  }

  function reportFinalStates(orders: Order[]) {
    const filledCount = orders.filter(order => order.state === 'filled').length;
    const cancelledCount = orders.length - filledCount;
    const filledMessage = t('orders.filledBeforeCancel', {
      count: filledCount,
    });
    haptics.playFeedback('success');
    showToast(
      cancelledCount === 0
        ? { tone: 'warning', title: filledMessage }
        : {
            title: t('orders.cancelled', { count: cancelledCount }),
            message: filledCount > 0 ? filledMessage : undefined,
          },
    );
  }

  return useMutation({
    mutationFn: cancelOrders,
    onSuccess: reportFinalStates,
    onError(error) {
      haptics.playFeedback('error');
      showToast({
        tone: 'error',
        title: t('orders.cancelUnconfirmed'),
        message: translateError(t, error),
      });
    },
  });
}
