import * as z from 'zod';
import { parseAmountInput } from '../../../../domain/money/amountInput';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { Asset } from '../../../../domain/reference/types';
import { findWithdrawalAmountRefusal } from '../../../../domain/transfers/withdrawalAmount';
import { createDestinationSchema } from '../destination/destinationForm';

export function createWithdrawalSchema(asset: Asset, available: DecimalString) {
  const amountSchema = z.string().transform((text, context) => {
    const { amount, error } = parseAmountInput(text, asset.symbol);
    const code = error ?? findWithdrawalAmountRefusal(asset, amount, available);
    if (amount === undefined || code) {
      context.addIssue({ code: 'custom', message: code });
      return z.NEVER;
    }
    return amount;
  });
  return createDestinationSchema(asset)
    .extend({ amount: amountSchema })
    .transform(({ destination, ...fields }) => ({
      symbol: asset.symbol,
      ...destination,
      ...fields,
    }));
}

type WithdrawalSchema = ReturnType<typeof createWithdrawalSchema>;

export type WithdrawalValues = z.input<WithdrawalSchema>;

export type WithdrawalDraft = z.output<WithdrawalSchema>;
