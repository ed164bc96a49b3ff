import * as z from 'zod';
import {
  isPaymentUri,
  parsePaymentUri,
} from '../../../../domain/addresses/parsePaymentUri';
import { validateAddress } from '../../../../domain/addresses/validateAddress';
import { validateDestination } from '../../../../domain/addresses/validateDestination';
import { KRW, type Asset } from '../../../../domain/reference/types';
import { destinationOwnerSchema } from '../../../../domain/transfers/schemas';
import type { AddressBookEntry } from '../../../../domain/transfers/types';

export type SavedDestination = Pick<
  AddressBookEntry,
  'address' | 'memo' | 'destinationOwner'
>;

/** Both names stay in the form while "my own wallet" is chosen. */
const ownerFieldsSchema = z
  .object({
    type: z.enum(['own_wallet', 'provider']),
    providerName: z.string(),
    recipientName: z.string(),
  })
  .transform(({ type, ...names }): z.input<typeof destinationOwnerSchema> =>
    type === 'provider' ? { type, ...names } : { type },
  )
  .pipe(destinationOwnerSchema);

function createAddressFieldsSchema(asset: Asset) {
  return z
    .object({ address: z.string(), memo: z.string(), hasNoMemo: z.boolean() })
    .transform((input, context) => {
      // Won always goes to the verified bank account.
      if (asset.symbol === KRW) {
        return undefined;
      }
      // A URI stays in the field only if it was refused; show the reason.
      const addressResult = isPaymentUri(input.address)
        ? parsePaymentUri(asset, input.address)
        : validateAddress(asset.network, input.address);
      const result = addressResult.isValid
        ? validateDestination(asset, input)
        : addressResult;
      if (!result.isValid) {
        context.addIssue({
          code: 'custom',
          message: result.code,
          path: [addressResult.isValid ? 'memo' : 'address'],
        });
        return z.NEVER;
      }
      const { address, memo } = result;
      return { address, memo, hasNoMemo: memo === undefined };
    });
}

/** The fields that the withdrawal form and the address book form share. */
export function createDestinationSchema(asset: Asset) {
  return z.object({
    destination: createAddressFieldsSchema(asset),
    destinationOwner: ownerFieldsSchema,
  });
}

export type DestinationValues = z.input<
  ReturnType<typeof createDestinationSchema>
>;

export function toDestinationValues(
  saved?: SavedDestination,
): DestinationValues {
  return {
    destination: {
      address: saved?.address ?? '',
      memo: saved?.memo ?? '',
      hasNoMemo: saved !== undefined && saved.memo === undefined,
    },
    destinationOwner: {
      type: 'own_wallet',
      providerName: '',
      recipientName: '',
      ...saved?.destinationOwner,
    },
  };
}
