import { useState } from 'react';
import { calculateChangePct } from '../../../domain/marketData/ticker';
import { parseAmountInput } from '../../../domain/money/amountInput';
import { getAlertDirection } from '../../../domain/priceAlerts/alertDraft';
import { alertPriceSchema } from '../../../domain/priceAlerts/schemas';
import type { AlertCondition } from '../../../domain/priceAlerts/types';
import { KRW } from '../../../domain/reference/types';
import { useIdempotentMutation } from '../../hooks/useCallMutation';
import { useTicker } from '../../hooks/useMarketData';
import { useServices } from '../../hooks/useServices';

/** The direction follows from the side of the last price that `text` is on. */
export function usePriceAlertForm(
  marketId: string,
  onCreated: (condition: AlertCondition) => void,
) {
  const { haptics } = useServices();
  const lastPrice = useTicker(marketId)?.last;
  const creation = useIdempotentMutation('createPriceAlert');
  const [text, setText] = useState('');

  const price = alertPriceSchema.safeParse(
    parseAmountInput(text, KRW).amount,
  ).data;
  const isLastPrice = price !== undefined && price === lastPrice;
  const condition =
    price === undefined || isLastPrice
      ? undefined
      : { price, direction: getAlertDirection(price, lastPrice) };

  function changeText(nextText: string) {
    if (!creation.isPending) {
      creation.reset();
      setText(nextText);
    }
  }

  function submitAlert() {
    if (!condition) {
      return;
    }
    creation.mutate(
      { marketId, ...condition },
      {
        onSuccess() {
          haptics.playFeedback('success');
          onCreated(condition);
        },
        onError: () => haptics.playFeedback('error'),
      },
    );
  }

  return {
    text,
    changeText,
    lastPrice,
    isLastPrice,
    condition,
    distancePct: price && lastPrice && calculateChangePct(lastPrice, price),
    submitAlert,
    isSubmitting: creation.isPending,
    error: creation.error,
  };
}

export type PriceAlertFormState = ReturnType<typeof usePriceAlertForm>;
