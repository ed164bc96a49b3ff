import * as z from 'zod';
import { RefusalError } from '../core/RefusalError';
import {
  documentIdSchema,
  idempotencyKeySchema,
  positiveDecimalSchema,
} from '../core/schemas';
import { MAX_COMMANDS_PER_CALL } from './limits';
import { ORDER_TYPES, type Order } from './types';

const placeCommandSchema = z
  .strictObject({
    type: z.literal('place'),
    idempotencyKey: idempotencyKeySchema,
    marketId: documentIdSchema,
    side: z.enum(['buy', 'sell']),
    orderType: z.enum(ORDER_TYPES).default('limit'),
    price: positiveDecimalSchema,
    qty: positiveDecimalSchema.optional(),
    total: positiveDecimalSchema
      .refine(total => !total.includes('.'))
      .optional(),
    stopPrice: positiveDecimalSchema.optional(),
    stopLimitPrice: positiveDecimalSchema.optional(),
  })
  .refine(({ qty, total }) => (qty === undefined) !== (total === undefined), {
    path: ['qty'],
  })
  .refine(({ orderType, total }) => orderType === 'market' || !total, {
    path: ['total'],
  })
  .refine(
    ({ orderType, stopPrice }) =>
      ['stop_limit', 'oco'].includes(orderType) === (stopPrice !== undefined),
    { path: ['stopPrice'] },
  )
  .refine(
    ({ orderType, stopLimitPrice }) =>
      (orderType === 'oco') === (stopLimitPrice !== undefined),
    { path: ['stopLimitPrice'] },
  )
  .refine(({ orderType, side }) => orderType !== 'oco' || side === 'sell', {
    path: ['side'],
  });

const cancelCommandSchema = z.strictObject({
  type: z.literal('cancel'),
  marketId: documentIdSchema,
  orderId: documentIdSchema,
});

const amendCommandSchema = z.strictObject({
  type: z.literal('amend'),
  idempotencyKey: idempotencyKeySchema,
  marketId: documentIdSchema,
  orderId: documentIdSchema,
  price: positiveDecimalSchema,
  /** The replacement's quantity. Omitted: what remains of the original. */
  qty: positiveDecimalSchema.optional(),
});

const orderCommandSchema = z.discriminatedUnion('type', [
  placeCommandSchema,
  cancelCommandSchema,
  amendCommandSchema,
]);

/** The commands of any one market run in the order given. */
export const orderCommandsRequestSchema = z.strictObject({
  commands: z
    .array(orderCommandSchema)
    .min(1)
    .max(MAX_COMMANDS_PER_CALL, 'too_many_commands'),
});

/** A command as a client sends it. */
export type OrderCommand = z.input<typeof orderCommandSchema>;

export type ParsedOrderCommand = z.output<typeof orderCommandSchema>;

/** A refusal of one command that stores nothing. */
type CommandErrorCode =
  'not_found' | 'idempotency_key_reused' | 'order_not_open';

/** `order` is as committed, and may be `rejected`. An amend gives the new one. */
export type CommandResult = { order: Order } | { errorCode: CommandErrorCode };

export interface OrderCommandsResponse {
  /** One for each command, in the order of the request. */
  results: CommandResult[];
}

/** Returns the order of a one-command call, or throws its refusal. */
export function requireOrder({
  results: [result],
}: OrderCommandsResponse): Order {
  if (result && 'order' in result) {
    return result.order;
  }
  throw new RefusalError(result?.errorCode ?? 'unexpected_error');
}

export function createCancelCommand({
  id,
  marketId,
}: Pick<Order, 'id' | 'marketId'>) {
  return { type: 'cancel' as const, marketId, orderId: id };
}
