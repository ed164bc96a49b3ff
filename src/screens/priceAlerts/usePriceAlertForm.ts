import { useState } from 'react';
import { calculateChangePct } from '../../../domain/marketData/ticker';
import {
  parseAmountInput,
  type AmountInputError,
} from '../../../domain/money/amountInput';
import { getAlertDirection } from '../../../domain/priceAlerts/alertDraft';
import type { AlertCondition } from '../../../domain/priceAlerts/types';
import { KRW } from '../../../domain/reference/types';
import { useIdempotentMutation } from '../../hooks/useCallMutation';
import { useLastPrice } from '../../hooks/useMarketData';
import { useServices } from '../../hooks/useServices';

/** The direction follows from the side of the last price that `text` is on. */
export function usePriceAlertForm(
  marketId: string,
  onCreated: (condition: AlertCondition) => void,
) {
  const { clipboard, haptics } = useServices();
  const lastPrice = useLastPrice(marketId);
  const creation = useIdempotentMutation('createPriceAlert');
  const [text, setText] = useState('');
  const [pasteError, setPasteError] = useState<AmountInputError>();

  const { amount } = parseAmountInput(text, KRW);
  const price = amount === '0' ? undefined : amount;
  const isLastPrice = price !== undefined && price === lastPrice;
  const condition =
    price === undefined || isLastPrice
      ? undefined
      : { price, direction: getAlertDirection(price, lastPrice) };

  function changeText(nextText: string) {
    if (!creation.isPending) {
      creation.reset();
      setPasteError(undefined);
      setText(nextText);
    }
  }

  async function pasteText() {
    const parsedAmount = parseAmountInput(await clipboard.getText(), KRW);
    if (parsedAmount.error) {
      setPasteError(parsedAmount.error);
    } else {
      changeText(parsedAmount.amount);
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
    pasteText,
    pasteError,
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
