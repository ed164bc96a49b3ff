import type { DecimalString } from '../../money/decimal';
import type { Order, QueueName } from '../types';
import { createPriority, getQueuePriority } from './queues';

/** The first stored orders of a queue, in priority order. */
export interface QueuePrefix {
  orders: Order[];
  /** True if the queue has no further stored order. */
  isComplete: boolean;
}

/** The caller must read a longer prefix of the queue, then run the batch again. */
export class QueuePrefixExhaustedError extends Error {
  readonly queueName: QueueName;

  constructor(queueName: QueueName) {
    super(`Matching reached an unread order: queueName=${queueName}`);
    this.queueName = queueName;
  }
}

/** A priority queue of which only a prefix has been read. */
export class OrderQueue {
  private readonly name: QueueName;
  /** No unread order sorts before this. Absent if every order has been read. */
  private readonly unreadPriority: string | undefined;
  private entries: { priority: string; order: Order }[] = [];

  constructor(name: QueueName, storedHead?: string, prefix?: QueuePrefix) {
    this.name = name;
    prefix?.orders.forEach(order => this.updateOrder(order));
    this.unreadPriority = prefix?.isComplete
      ? undefined
      : (this.entries.at(-1)?.priority ?? storedHead);
  }

  /** Inserts, replaces or removes `order`, as its priority field says. */
  updateOrder(order: Order): void {
    this.entries = this.entries.filter(entry => entry.order.id !== order.id);
    const priority = getQueuePriority(order, this.name);
    if (priority !== undefined) {
      this.entries.push({ priority, order });
      this.entries.sort((a, b) => (a.priority < b.priority ? -1 : 1));
    }
  }

  /** Yields the orders from the front of the queue up to `limitPrice`. */
  *iterateOrders(limitPrice?: DecimalString): Generator<Order, undefined> {
    const lastPriority =
      limitPrice &&
      createPriority(this.name, limitPrice, Number.MAX_SAFE_INTEGER);
    const isWithinLimit = (priority: string) =>
      !lastPriority || priority <= lastPriority;

    for (const { priority, order } of this.entries) {
      if (!isWithinLimit(priority) || this.isBehindUnreadOrders(priority)) {
        break;
      }
      yield order;
    }
    if (this.unreadPriority && isWithinLimit(this.unreadPriority)) {
      throw new QueuePrefixExhaustedError(this.name);
    }
  }

  findFirstOrder(limitPrice?: DecimalString): Order | undefined {
    return this.iterateOrders(limitPrice).next().value;
  }

  /** A lower bound of every priority in the queue, read or not. */
  getHead(): string | undefined {
    const priority = this.entries[0]?.priority;
    return priority === undefined || this.isBehindUnreadOrders(priority)
      ? this.unreadPriority
      : priority;
  }

  private isBehindUnreadOrders(priority: string): boolean {
    return this.unreadPriority !== undefined && priority > this.unreadPriority;
  }
}
