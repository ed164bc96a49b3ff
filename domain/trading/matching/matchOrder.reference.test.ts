import { OrderBook, Side, type LimitOrderOptions } from 'nodejs-order-book';
import { createSeededRandom } from '../../../dev/random/createSeededRandom';
import {
  CommandGenerator,
  drawItem,
} from '../../../tests/support/trading/CommandGenerator';
import { InMemoryExchange } from '../../../tests/support/trading/InMemoryExchange';
import { Decimal } from '../../money/decimal';
import { createCancelCommand } from '../commands';
import type { Order, OrderType } from '../types';

const REFERENCE_OPTIONS: Partial<Record<OrderType, object>> = {
  post_only: { postOnly: true },
  ioc: { timeInForce: 'IOC' },
  fok: { timeInForce: 'FOK' },
};

const DRAWN_TYPES = [
  'limit',
  'limit',
  'limit',
  'post_only',
  'ioc',
  'fok',
] as const;

/** The reference uses floats, which are exact only for integers. */
const toSatoshis = (qty: string) => Decimal.mul(qty, 1e8).toNumber();

function matchInReference(reference: OrderBook, order: Order) {
  const options: LimitOrderOptions = {
    id: order.id,
    side: order.side === 'buy' ? Side.BUY : Side.SELL,
    price: Number(order.price),
    size: toSatoshis(order.qty),
    ...REFERENCE_OPTIONS[order.orderType],
  };
  const { done, partial, partialQuantityProcessed } = reference.limit(options);
  const partialFills = partial
    ? [{ ...partial, size: partialQuantityProcessed }]
    : [];
  return [...done, ...partialFills]
    .filter(({ id }) => id !== order.id)
    .map(maker => ({
      id: maker.id,
      size: maker.size,
      price: 'price' in maker && maker.price,
    }));
}

it.each(['1', '2', '3', '4'])(
  'fills as nodejs-order-book does with seed %s',
  seed => {
    const exchange = new InMemoryExchange();
    // The reference has no minimum order value.
    exchange.market.minOrderKrw = '0';
    const reference = new OrderBook();
    const random = createSeededRandom(seed);
    const generator = new CommandGenerator('', exchange.market, random);
    // One trader for each side, so that no order meets its owner's.
    const traders = {
      buy: exchange.createTrader(),
      sell: exchange.createTrader(),
    };
    const expectedFills = [];

    for (let index = 0; index < 300; index++) {
      const terms = generator.drawTerms(drawItem(random, DRAWN_TYPES));
      expectedFills.push(
        ...matchInReference(reference, traders[terms.side].placeOrder(terms)),
      );
      if (random() < 0.3) {
        const order = drawItem(random, exchange.getRecords().orders);
        traders[order.side].sendCommand(createCancelCommand(order));
        reference.cancel(order.id);
      }
    }

    const makerFills = exchange.fills
      .filter(fill => fill.liquidity === 'maker')
      .map(fill => ({
        id: fill.orderId,
        size: toSatoshis(fill.qty),
        price: Number(fill.price),
      }));
    expect(expectedFills.length).toBeGreaterThan(50);
    expect(makerFills).toEqual(expectedFills);
  },
);
