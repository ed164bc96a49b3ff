import { MAX_DECIMAL_LENGTH } from '../../core/schemas';
import type { DecimalString } from '../../money/decimal';
import type { Order, OrderPriorities, QueueName, Side } from '../types';

interface QueueDefinition {
  priorityField: keyof OrderPriorities;
  /** Absent if the queue holds both sides. */
  side?: Side;
  isHighestPriceFirst?: boolean;
}

export const QUEUE_DEFINITIONS: Record<QueueName, QueueDefinition> = {
  bids: {
    priorityField: 'bookPriority',
    side: 'buy',
    isHighestPriceFirst: true,
  },
  asks: { priorityField: 'bookPriority', side: 'sell' },
  buyStops: { priorityField: 'stopPriority', side: 'buy' },
  sellStops: {
    priorityField: 'stopPriority',
    side: 'sell',
    isHighestPriceFirst: true,
  },
  activations: { priorityField: 'activationPriority' },
};

export const QUEUE_NAMES = Object.keys(QUEUE_DEFINITIONS) as QueueName[];

export const QUEUES_BY_SIDE = {
  buy: { book: 'bids', oppositeBook: 'asks', stops: 'buyStops' },
  sell: { book: 'asks', oppositeBook: 'bids', stops: 'sellStops' },
} as const;

const SEQUENCE_DIGITS = String(Number.MAX_SAFE_INTEGER).length;

/** Fixed-width text that sorts prices in the order of the queue. */
export function getPriceKey(
  queueName: QueueName,
  price: DecimalString,
): string {
  const [integerDigits = '', fractionDigits = ''] = price.split('.');
  const digits =
    integerDigits.padStart(MAX_DECIMAL_LENGTH, '0') +
    fractionDigits.padEnd(MAX_DECIMAL_LENGTH, '0');
  // The nines' complement reverses the sort order.
  return QUEUE_DEFINITIONS[queueName].isHighestPriceFirst
    ? digits.replace(/\d/g, digit => String(9 - Number(digit)))
    : digits;
}

export function getSequenceKey(sequence: number): string {
  return String(sequence).padStart(SEQUENCE_DIGITS, '0');
}

/** Sorts by price, then time. The lowest priority is first in its queue. */
export function createPriority(
  queueName: QueueName,
  price: DecimalString,
  sequence: number,
): string {
  return getPriceKey(queueName, price) + getSequenceKey(sequence);
}

/** Undefined if `order` does not wait in the queue. */
export function getQueuePriority(
  order: Order,
  queueName: QueueName,
): string | undefined {
  const { priorityField, side = order.side } = QUEUE_DEFINITIONS[queueName];
  return side === order.side ? order[priorityField] : undefined;
}
