import { createSeededRandom } from '../../../dev/random/createSeededRandom';
import {
  CommandGenerator,
  drawItem,
} from '../../../tests/support/trading/CommandGenerator';
import { DEFAULT_TERMS } from '../../../tests/support/orderCommands';
import {
  InMemoryExchange,
  type InMemoryTrader,
} from '../../../tests/support/trading/InMemoryExchange';
import { INITIAL_FEE_PLANS } from '../../reference/initialFeePlans';
import type { FeePlan } from '../../reference/types';
import { listRestingLevels, selectTopLevels, sumLevels } from '../bookLevels';
import { getOrderReceipt } from '../order/orderReceipt';
import type { Order, OrderTerms } from '../types';
import { previewOrder } from './previewOrder';

const [LOW_FEE_PLAN] = INITIAL_FEE_PLANS as [FeePlan];

let exchange: InMemoryExchange;
let trader: InMemoryTrader;

beforeEach(() => {
  exchange = new InMemoryExchange();
  trader = exchange.createTrader({ KRW: '10000000', BTC: '0.09' });
});

function previewTerms(terms: Partial<OrderTerms> = {}, replacedOrder?: Order) {
  const { orders } = exchange.getRecords();
  const levels = sumLevels(listRestingLevels(orders));
  return previewOrder(
    { ...DEFAULT_TERMS, ...terms },
    {
      market: exchange.market,
      feePlan: LOW_FEE_PLAN,
      balances: ['KRW', 'BTC'].map(trader.getBalance),
      book: {
        bids: selectTopLevels(levels.filter(level => level.side === 'buy')),
        asks: selectTopLevels(levels.filter(level => level.side === 'sell')),
      },
      openOrders: orders.filter(
        order => order.isOpen && order.userId === trader.id,
      ),
      lastPrice: exchange.lastPrice,
      replacedOrder,
    },
  );
}

function placeAsk(price: string, qty = '0.01') {
  exchange.createTrader().placeOrder({ side: 'sell', price, qty });
}

it('expects the maker fee, and reserves the taker fee, for a resting buy', () => {
  expect(previewTerms()).toMatchObject({
    liquidity: 'maker',
    feeKrw: '475',
    reservedAmount: '950665',
  });
});

it('splits an order that partly crosses into taker and maker', () => {
  placeAsk('94000000', '0.004');

  expect(previewTerms()).toMatchObject({
    liquidity: 'mixed',
    takerQty: '0.004',
    makerQty: '0.006',
    avgFillPrice: '94600000',
  });
});

it('gives the new average cost and the break-even price of a buy', () => {
  expect(previewTerms()).toMatchObject({
    newAvgCostKrw: '90504750',
    breakEvenPrice: '90569000',
  });
});

it('gives the realised P/L of a sell', () => {
  expect(previewTerms({ side: 'sell' }).realisedPnlKrw).toBe('49525');
});

it("gives the server's reject reason", () => {
  expect(previewTerms({ price: '95000500' }).rejectReason).toBe(
    'price_off_tick',
  );
});

it('counts the lock of the amended order as available', () => {
  const original = trader.placeOrder({ qty: '0.1' });

  expect(previewTerms({ qty: '0.1' }, original).rejectReason).toBeUndefined();
});

it("predicts a cancel at the user's own order", () => {
  trader.placeOrder({ side: 'sell' });

  expect(previewTerms().cancelReason).toBe('self_trade');
});

it('reports no deviation for a fill exactly 5% from the last price', () => {
  placeAsk('99750000');

  expect(previewTerms({ price: '200000000' }).priceDeviation).toBeUndefined();
});

it('reports the deviation of a fill over 5% from the last price', () => {
  placeAsk('99751000');

  expect(previewTerms({ price: '200000000' }).priceDeviation).toEqual({
    referenceType: 'lastPrice',
    referencePrice: '95000000',
    expectedPrice: '99751000',
  });
});

it('reports the deviation of a stop-limit price over 5% from its stop', () => {
  const preview = previewTerms({
    orderType: 'stop_limit',
    stopPrice: '100000000',
    price: '106000000',
  });

  expect(preview.priceDeviation).toEqual({
    referenceType: 'stopPrice',
    referencePrice: '100000000',
    expectedPrice: '106000000',
  });
});

it('compares a stop-limit price with its stop, not with the last price', () => {
  const preview = previewTerms({
    orderType: 'stop_limit',
    stopPrice: '110000000',
    price: '111000000',
  });

  expect(preview.priceDeviation).toBeUndefined();
});

it('does not reject a fill-or-kill order that may fill past the visible book', () => {
  for (let index = 0; index < 16; index++) {
    placeAsk(String(94_000_000 + index * 1000), '0.001');
  }

  expect(previewTerms({ orderType: 'fok', qty: '0.016' })).toMatchObject({
    isBeyondVisibleBook: true,
    rejectReason: undefined,
  });
});

it.each(Array.from({ length: 40 }, (_, index) => String(index)))(
  'equals the settlement on an unmoved book with seed %s',
  seed => {
    exchange.market.minOrderKrw = '0';
    const random = createSeededRandom(seed);
    const generator = new CommandGenerator('', exchange.market, random);
    for (let index = 0; index < 30; index++) {
      exchange.createTrader().placeOrder(generator.drawTerms('post_only'));
    }
    const terms = generator.drawTerms(
      drawItem(random, ['limit', 'market', 'ioc', 'fok'] as const),
    );
    const preview = previewTerms(terms);

    const order = fillRemainder(trader.placeOrder(terms));

    const { settledKrw, feeKrw } = getOrderReceipt(order);
    expect([preview.settledKrw, preview.feeKrw]).toEqual([settledKrw, feeKrw]);
    for (const field of [
      'rejectReason',
      'cancelReason',
      'liquidity',
      'avgFillPrice',
      'realisedPnlKrw',
    ] as const) {
      expect(preview[field]).toBe(order[field]);
    }
    expect(Number(preview.newAvgCostKrw ?? '90000000')).toBeCloseTo(
      Number(trader.getBalance('BTC').avgCostKrw),
      6,
    );
  },
);

/** Fills a resting order as maker, as the preview assumes. */
function fillRemainder(order: Order): Order {
  const side = order.side === 'buy' ? 'sell' : 'buy';
  exchange
    .createTrader()
    .placeOrder({ orderType: 'ioc', side, price: order.price, qty: '1' });
  return exchange.getOrder(order);
}
