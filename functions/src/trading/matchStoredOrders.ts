import { matchCommands } from '../../../domain/trading/matching/matchCommands';
import {
  QueuePrefixExhaustedError,
  type QueuePrefix,
} from '../../../domain/trading/matching/OrderQueue';
import type {
  MarketSnapshot,
  MatchingResult,
  UserCommand,
} from '../../../domain/trading/matching/types';
import { queryQueuedOrders } from '../../../domain/trading/queries';
import type { QueueName } from '../../../domain/trading/types';
import { readQuery } from '../core/firestore';
import type { TransactionScope } from '../core/transaction';

const MIN_PAGE_SIZE = 2;

/** The stored orders of one side that an average command fills, with a margin. */
const ORDERS_READ_PER_COMMAND = 0.25;

/** Each further page is this many times the prefix: 5 pages reach 200 fills. */
const PAGE_GROWTH_FACTOR = 3;

async function extendQueuePrefix(
  scope: TransactionScope,
  { market, state, queuePrefixes }: MarketSnapshot,
  queueName: QueueName,
  firstPageSize: number,
): Promise<QueuePrefix> {
  const orders = queuePrefixes[queueName]?.orders ?? [];
  const limit = Math.max(firstPageSize, orders.length * PAGE_GROWTH_FACTOR);
  const page = await readQuery(scope, {
    ...queryQueuedOrders(
      market.id,
      queueName,
      state.queueHeads[queueName] ?? '',
    ),
    startAfter: orders.at(-1),
    limit,
  });
  return { orders: [...orders, ...page], isComplete: page.length < limit };
}

/**
 * Matches the commands, reading queued orders only when matching reaches them.
 * The loop ends because a batch changes a bounded number of orders.
 */
export async function matchStoredOrders(
  scope: TransactionScope,
  initialSnapshot: MarketSnapshot,
  commands: readonly UserCommand[],
): Promise<MatchingResult> {
  const snapshot: MarketSnapshot = { ...initialSnapshot, queuePrefixes: {} };
  const firstPageSize =
    MIN_PAGE_SIZE + Math.floor(commands.length * ORDERS_READ_PER_COMMAND);
  while (true) {
    try {
      return matchCommands(snapshot, commands);
    } catch (error) {
      if (!(error instanceof QueuePrefixExhaustedError)) {
        throw error;
      }
      snapshot.queuePrefixes[error.queueName] = await extendQueuePrefix(
        scope,
        snapshot,
        error.queueName,
        firstPageSize,
      );
    }
  }
}
