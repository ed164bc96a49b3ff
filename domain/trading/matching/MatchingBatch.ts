import { indexById } from '../../core/indexById';
import { getBalanceId, type BalanceKey } from '../../ledger/accounts';
import { Decimal, addAmounts, type DecimalString } from '../../money/decimal';
import type { MatchingState, Order, QueueName } from '../types';
import { OrderQueue } from './OrderQueue';
import { QUEUE_NAMES } from './queues';
import type {
  MarketSnapshot,
  MatchingResult,
  OrderChange,
  TradingEvent,
} from './types';

/** Keeps a commit far below Firestore's limit of 10 MiB. */
const MAX_CHANGED_ORDERS = 250;

export function getOpenCountChange({ before, after }: OrderChange): number {
  return Number(after.isOpen) - Number(before?.isOpen ?? false);
}

/** A market's snapshot, with the changes that a batch has made so far. */
export class MatchingBatch {
  readonly snapshot: MarketSnapshot;
  readonly state: MatchingState;
  readonly queues: Record<QueueName, OrderQueue>;
  lastPrice: DecimalString | undefined;
  private readonly storedOrders: Map<string, Order>;
  private readonly availableAmounts: Map<string, DecimalString>;
  private readonly orderChanges = new Map<string, OrderChange>();
  private readonly events: TradingEvent[] = [];

  constructor(snapshot: MarketSnapshot) {
    const { state, orders, balances, queuePrefixes } = snapshot;
    this.snapshot = snapshot;
    this.state = { ...state };
    this.lastPrice = snapshot.lastPrice;
    this.queues = Object.fromEntries(
      QUEUE_NAMES.map(name => [
        name,
        new OrderQueue(name, state.queueHeads[name], queuePrefixes[name]),
      ]),
    ) as Record<QueueName, OrderQueue>;
    const queuedOrders = Object.values(queuePrefixes).flatMap(
      prefix => prefix.orders,
    );
    this.storedOrders = indexById([...orders, ...queuedOrders]);
    this.availableAmounts = new Map(
      balances.map(balance => [balance.id, balance.available]),
    );
  }

  findOrder(orderId: string): Order | undefined {
    return (
      this.orderChanges.get(orderId)?.after ?? this.storedOrders.get(orderId)
    );
  }

  saveOrder(order: Order): void {
    const after = { ...order, updatedAt: this.snapshot.now };
    const before = this.storedOrders.get(order.id);
    this.orderChanges.set(order.id, { before, after });
    QUEUE_NAMES.forEach(name => this.queues[name].updateOrder(after));
  }

  /** Valid only for a balance that a command of this batch may lock. */
  getAvailableAmount(key: BalanceKey): DecimalString {
    return this.availableAmounts.get(getBalanceId(key)) ?? '0';
  }

  getOpenOrderCount(userId: string): number {
    const { market, traderStates } = this.snapshot;
    const traderState = traderStates.find(({ id }) => id === userId);
    return [...this.orderChanges.values()]
      .filter(change => change.after.userId === userId)
      .reduce(
        (count, change) => count + getOpenCountChange(change),
        traderState?.openOrderCounts[market.id] ?? 0,
      );
  }

  addEvent(event: TradingEvent): void {
    this.events.push(event);
    for (const change of event.entry.changes) {
      this.availableAmounts.set(
        getBalanceId(change),
        addAmounts(this.getAvailableAmount(change), change.available ?? '0'),
      );
    }
    if (event.type === 'trade') {
      this.recordTradePrice(event.trade.price);
    }
  }

  isFull(): boolean {
    return this.orderChanges.size >= MAX_CHANGED_ORDERS;
  }

  getChanges(): Omit<MatchingResult, 'results'> {
    // Firestore would drop a map that holds only undefined values.
    const queueHeads = Object.fromEntries(
      QUEUE_NAMES.map(name => [name, this.queues[name].getHead()]).filter(
        ([, head]) => head !== undefined,
      ),
    );
    return {
      events: this.events,
      orderChanges: [...this.orderChanges.values()],
      state: { ...this.state, queueHeads },
    };
  }

  private recordTradePrice(price: DecimalString): void {
    const range = this.state.triggerRange ?? { low: price, high: price };
    this.lastPrice = price;
    this.state.triggerRange = {
      low: Decimal.min(range.low, price).toFixed(),
      high: Decimal.max(range.high, price).toFixed(),
    };
  }
}
