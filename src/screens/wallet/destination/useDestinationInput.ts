import { useFormContext } from 'react-hook-form';
import {
  isPaymentUri,
  parsePaymentUri,
  type PaymentRequest,
} from '../../../../domain/addresses/parsePaymentUri';
import { trimPastedText } from '../../../../domain/addresses/trimPastedText';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { Asset } from '../../../../domain/reference/types';
import {
  toDestinationValues,
  type DestinationValues,
  type SavedDestination,
} from './destinationForm';

/** Text that is not a valid URI goes into the address field, which explains. */
function toPaymentRequest(asset: Asset, text: string): PaymentRequest {
  const result = isPaymentUri(text) ? parsePaymentUri(asset, text) : undefined;
  return result?.isValid ? result : { address: trimPastedText(text) };
}

/** Fills the enclosing form from pasted or scanned text, or the address book. */
export function useDestinationInput(
  asset: Asset,
  onAmountRequest?: (amount: DecimalString) => void,
) {
  const { getValues, setValue, trigger, clearErrors } =
    useFormContext<DestinationValues>();

  function fillFromText(text: string) {
    const { address, memo, amount } = toPaymentRequest(asset, text);
    const previous = getValues('destination');
    // A memo belongs to its address, so it never carries over to another one.
    const retainedMemo = previous.address === '' ? previous.memo : '';
    setValue(
      'destination',
      { address, memo: memo ?? retainedMemo, hasNoMemo: false },
      { shouldDirty: true },
    );
    clearErrors('destination');
    void trigger('destination.address');
    if (amount !== undefined) {
      onAmountRequest?.(amount);
    }
  }

  function fillFromSaved(saved: SavedDestination) {
    const { destination, destinationOwner } = toDestinationValues(saved);
    setValue('destination', destination, { shouldDirty: true });
    setValue('destinationOwner', destinationOwner, { shouldDirty: true });
    clearErrors(['destination', 'destinationOwner']);
  }

  return { fillFromText, fillFromSaved };
}
