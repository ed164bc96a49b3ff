import { createSeededRandom } from '../../../dev/random/createSeededRandom';
import { toUserCommand } from '../../../functions/src/trading/toUserCommand';
import {
  CommandGenerator,
  drawItem,
} from '../../../tests/support/trading/CommandGenerator';
import { findViolations } from '../../../tests/support/trading/findViolations';
import { InMemoryExchange } from '../../../tests/support/trading/InMemoryExchange';
import { Decimal } from '../../money/decimal';
import { isAwaitingStop } from '../order/orderLifecycle';
import { getOrderReceipt } from '../order/orderReceipt';
import { ORDER_TYPES, type Order } from '../types';

const SEEDS = ['1', '2', '3'];
const COMMAND_COUNT = 200;
const INITIAL_KRW = '3000000';

/** The funds are small, so that some orders exceed them. */
function createScenario(seed: string) {
  const exchange = new InMemoryExchange();
  const random = createSeededRandom(seed);
  const traders = ['low_fee', 'reward', 'low_fee', 'reward', 'low_fee'].map(
    feePlanId => {
      const trader = exchange.createTrader({
        KRW: INITIAL_KRW,
        BTC: '0.04',
        feePlanId,
      });
      return {
        ...trader,
        generator: new CommandGenerator(trader.id, exchange.market, random),
      };
    },
  );
  const commands = Array.from({ length: COMMAND_COUNT }, () => {
    const trader = drawItem(random, traders);
    return toUserCommand(trader, trader.generator.drawCommand());
  });
  return { exchange, traders, commands };
}

function runScenario(seed: string) {
  const scenario = createScenario(seed);
  scenario.commands.forEach(command =>
    scenario.exchange.commitBatch([command]),
  );
  return scenario;
}

function getReceiptKrwChange(order: Order): Decimal {
  const { releasedAmount, reservedAmount, settledKrw, rebateKrw } =
    getOrderReceipt(order);
  const change =
    order.side === 'buy'
      ? Decimal.sub(releasedAmount, reservedAmount)
      : settledKrw;
  return Decimal.add(change, rebateKrw);
}

describe.each(SEEDS)('a random stream with seed %s', seed => {
  it('keeps every invariant after every command', () => {
    const { exchange, commands } = createScenario(seed);

    for (const command of commands) {
      exchange.commitBatch([command]);

      expect(findViolations(exchange.getRecords())).toEqual([]);
    }
  });

  it('never leaves a stop waiting at or past the last price', () => {
    const { exchange, commands } = createScenario(seed);
    const isCrossed = ({ side, stopPrice }: Order) =>
      side === 'buy'
        ? Number(stopPrice) <= Number(exchange.lastPrice)
        : Number(stopPrice) >= Number(exchange.lastPrice);

    for (const command of commands) {
      exchange.commitBatch([command]);

      expect(
        exchange.getRecords().orders.filter(isAwaitingStop).filter(isCrossed),
      ).toEqual([]);
    }
  });

  it('gives the same records in one batch as one command at a time', () => {
    const expectedRecords = runScenario(seed).exchange.getRecords();
    const { exchange, commands } = createScenario(seed);
    const indexById = (documents: { id: string }[]) =>
      Object.fromEntries(documents.map(document => [document.id, document]));

    exchange.commitBatch(commands);

    expect(Object.values(exchange.getRecords()).map(indexById)).toEqual(
      Object.values(expectedRecords).map(indexById),
    );
  });

  it('accounts for every won of each trader in the receipts', () => {
    const { exchange, traders } = runScenario(seed);

    for (const trader of traders) {
      const orders = exchange
        .getRecords()
        .orders.filter(order => order.userId === trader.id);
      const receiptBalance = Decimal.sum(
        INITIAL_KRW,
        ...orders.map(getReceiptKrwChange),
      );

      expect(trader.getBalance('KRW').available).toBe(receiptBalance.toFixed());
    }
  });
});

describe('the random streams together', () => {
  const filledOrders = SEEDS.flatMap(
    seed => runScenario(seed).exchange.getRecords().orders,
  ).filter(order => order.filledQty !== '0');

  it.each(ORDER_TYPES)('fill an order of type %s', orderType => {
    expect(filledOrders.map(order => order.orderType)).toContain(orderType);
  });

  it.each(['total', 'triggeredAt', 'replacesOrderId'] as const)(
    'fill an order that has %s',
    field => {
      expect(
        filledOrders.filter(order => order[field] !== undefined),
      ).not.toEqual([]);
    },
  );
});
