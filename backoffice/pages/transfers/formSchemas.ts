import * as z from 'zod';
import { validateAddress } from '../../../domain/addresses/validateAddress';
import { parseAmountInput } from '../../../domain/money/amountInput';
import type { Network } from '../../../domain/reference/types';

// These read a field's text. A form pipes the result into the request's schema.

export function createAmountTextSchema(symbol: string) {
  return z.string().transform((text, context) => {
    const { amount, error } = parseAmountInput(text, symbol);
    if (error) {
      context.addIssue(error);
      return z.NEVER;
    }
    return amount;
  });
}

/** Gives NaN for anything but digits, which the request's schema refuses. */
export const integerTextSchema = z
  .string()
  .transform(text => (/^\d+$/.test(text.trim()) ? Number(text) : NaN));

/** Without a `network`, it leaves the check to the server. */
export function createAddressTextSchema(network: Network | undefined) {
  return z.string().superRefine((text, context) => {
    const result = network && validateAddress(network, text);
    if (result && !result.isValid) {
      context.addIssue(result.code);
    }
  });
}
