import { SAMPLE_PRICES } from '../../../dev/marketData/samplePrices';
import type { Random } from '../../../dev/random/createSeededRandom';
import { Decimal } from '../../../domain/money/decimal';
import type { Market } from '../../../domain/reference/types';
import type { ParsedOrderCommand } from '../../../domain/trading/commands';
import { calculateQtyFromTotal } from '../../../domain/trading/order/orderAmounts';
import {
  ORDER_TYPES,
  type OrderTerms,
  type OrderType,
} from '../../../domain/trading/types';
import { deriveOrderId } from '../../../functions/src/trading/toUserCommand';

/** Wider than the published book, so that levels enter and leave it. */
const PRICE_RANGE_TICKS = 24;
const CROSSING_RANGE_TICKS = 8;
const MAX_ORDER_VALUE_KRW = 400_000;
const AMENDABLE_ORDER_COUNT = 6;

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

/** One user's commands in one market: every order type, cancels and amends. */
export class CommandGenerator {
  private readonly userId: string;
  private readonly market: Market;
  private readonly random: Random;
  private readonly orderIds: string[] = [];

  constructor(userId: string, market: Market, random: Random) {
    this.userId = userId;
    this.market = market;
    this.random = random;
  }

  drawCommand(): ParsedOrderCommand {
    const { market, random, orderIds } = this;
    if (orderIds.length === 0 || random() < 0.7) {
      const orderType =
        random() < 0.35 ? 'limit' : drawItem(random, ORDER_TYPES);
      return {
        type: 'place',
        idempotencyKey: this.createKey(),
        ...this.drawTerms(orderType),
      };
    }
    const orderId = drawItem(random, orderIds.slice(-AMENDABLE_ORDER_COUNT));
    if (random() < 0.6) {
      return { type: 'cancel', marketId: market.id, orderId };
    }
    const { marketId, price, qty } = this.drawTerms('limit');
    return {
      type: 'amend',
      idempotencyKey: this.createKey(),
      marketId,
      orderId,
      price,
      qty: random() < 0.5 ? qty : undefined,
    };
  }

  drawTerms(orderType: OrderType): OrderTerms {
    const { market, random } = this;
    const side = orderType === 'oco' || random() < 0.45 ? 'sell' : 'buy';
    const direction = side === 'buy' ? 1 : -1;
    const drawCrossingPrice = () =>
      this.drawPrice(0, direction * CROSSING_RANGE_TICKS);
    const price = this.drawPrice(
      -direction * PRICE_RANGE_TICKS,
      direction * CROSSING_RANGE_TICKS,
    );
    const total = String(Math.ceil(1000 + random() * MAX_ORDER_VALUE_KRW));
    const qty = calculateQtyFromTotal(total, price, market);
    const terms: OrderTerms = {
      marketId: market.id,
      side,
      orderType,
      price,
      qty,
    };

    switch (orderType) {
      case 'market':
        return {
          ...terms,
          price: drawCrossingPrice(),
          ...(random() < 0.5 && { qty: undefined, total }),
        };
      case 'ioc':
      case 'fok':
        return { ...terms, price: drawCrossingPrice() };
      case 'stop_limit':
        return { ...terms, stopPrice: drawCrossingPrice() };
      case 'oco':
        return {
          ...terms,
          stopPrice: drawCrossingPrice(),
          stopLimitPrice: drawCrossingPrice(),
        };
      default:
        return terms;
    }
  }

  /** Between two offsets from the market's sample price. */
  private drawPrice(fromTicks: number, toTicks: number): string {
    const offsetTicks = Math.round(
      fromTicks + this.random() * (toTicks - fromTicks),
    );
    return Decimal.mul(this.market.tickSize, offsetTicks)
      .plus(SAMPLE_PRICES[this.market.id] ?? 0)
      .toFixed();
  }

  private createKey(): string {
    const idempotencyKey = `${this.market.id}-key-${this.orderIds.length}`;
    this.orderIds.push(deriveOrderId(this.userId, idempotencyKey));
    return idempotencyKey;
  }
}
