import { InMemoryExchange } from '../../../tests/support/trading/InMemoryExchange';

let exchange: InMemoryExchange;

beforeEach(() => {
  exchange = new InMemoryExchange();
});

function placeAsk(price: string, qty = '0.01') {
  return exchange.createTrader().placeOrder({ side: 'sell', price, qty });
}

function listMakerOrderIds() {
  return exchange.fills
    .filter(fill => fill.liquidity === 'maker')
    .map(fill => fill.orderId);
}

describe('a limit order', () => {
  it('fills by price, then by time', () => {
    const worst = placeAsk('100000000');
    const best = placeAsk('99000000');
    const later = placeAsk('99000000');

    exchange.createTrader().placeOrder({ price: '100000000', qty: '0.03' });

    expect(listMakerOrderIds()).toEqual([best.id, later.id, worst.id]);
  });

  it('sells to the highest bid first, at the price of that bid', () => {
    exchange.createTrader().placeOrder({ price: '99000000' });
    exchange.createTrader().placeOrder({ price: '100000000' });

    const order = exchange.createTrader().placeOrder({ side: 'sell' });

    expect(order.avgFillPrice).toBe('100000000');
  });

  it('rests with what is left at its limit', () => {
    placeAsk('95000000', '0.004');
    placeAsk('95001000');

    const order = exchange.createTrader().placeOrder();

    expect(order).toMatchObject({
      state: 'partially_filled',
      filledQty: '0.004',
    });
  });

  it("keeps its earlier fills and is cancelled at the user's own order", () => {
    const trader = exchange.createTrader();
    placeAsk('94000000', '0.004');
    trader.placeOrder({ side: 'sell' });

    const order = trader.placeOrder();

    expect(order).toMatchObject({
      state: 'cancelled',
      cancelReason: 'self_trade',
      filledQty: '0.004',
    });
  });

  it("leaves the user's own resting order open", () => {
    const trader = exchange.createTrader();
    const ask = trader.placeOrder({ side: 'sell' });

    trader.placeOrder();

    expect(exchange.getOrder(ask)).toEqual(ask);
  });
});

describe('a post-only order', () => {
  it('rests if it does not cross', () => {
    placeAsk('95001000');

    expect(
      exchange.createTrader().placeOrder({ orderType: 'post_only' }).state,
    ).toBe('open');
  });

  it('is rejected if it would fill', () => {
    placeAsk('95000000');

    expect(
      exchange.createTrader().placeOrder({ orderType: 'post_only' })
        .rejectReason,
    ).toBe('post_only_would_fill');
  });
});

describe('an immediate-or-cancel order', () => {
  it('is cancelled after the fills that are possible', () => {
    placeAsk('95000000', '0.004');

    const order = exchange.createTrader().placeOrder({ orderType: 'ioc' });

    expect(order).toMatchObject({
      state: 'cancelled',
      cancelReason: 'no_liquidity',
      filledQty: '0.004',
    });
  });
});

describe('a fill-or-kill order', () => {
  it('fills across several orders', () => {
    placeAsk('94000000', '0.004');
    placeAsk('95000000', '0.006');

    expect(exchange.createTrader().placeOrder({ orderType: 'fok' }).state).toBe(
      'filled',
    );
  });

  it('is rejected with no fill if one satoshi is missing', () => {
    placeAsk('95000000', '0.00999999');

    const order = exchange.createTrader().placeOrder({ orderType: 'fok' });

    expect(order.rejectReason).toBe('fok_not_fillable');
    expect(exchange.fills).toEqual([]);
  });

  it("does not count the user's own order as liquidity", () => {
    const trader = exchange.createTrader();
    trader.placeOrder({ side: 'sell' });

    expect(trader.placeOrder({ orderType: 'fok' }).rejectReason).toBe(
      'fok_not_fillable',
    );
  });
});

describe('a market order', () => {
  const MARKET_BUY = { orderType: 'market', price: '105000000' } as const;

  it('stops at its protection price', () => {
    placeAsk('100000000', '0.004');
    placeAsk('105001000');

    const order = exchange.createTrader().placeOrder(MARKET_BUY);

    expect(order).toMatchObject({ state: 'cancelled', filledQty: '0.004' });
  });

  it('spends its total across levels', () => {
    placeAsk('100000000', '0.004');
    placeAsk('102000000');

    const order = exchange
      .createTrader()
      .placeOrder({ ...MARKET_BUY, total: '1000000' });

    expect(order).toMatchObject({
      state: 'filled',
      qty: '0.00988235',
      exactValue: '999999.7',
    });
  });

  it('needs only its total and the taker fee', () => {
    placeAsk('100000000');
    const buyer = exchange.createTrader({ KRW: '1000700' });

    buyer.placeOrder({ ...MARKET_BUY, total: '1000000' });

    expect(buyer.getBalance('KRW')).toMatchObject({
      available: '0',
      locked: '0',
    });
  });

  it('sells only the coins that raise its total', () => {
    exchange.createTrader().placeOrder({ price: '100000000', qty: '0.02' });
    const seller = exchange.createTrader();

    seller.placeOrder({ orderType: 'market', side: 'sell', total: '1000000' });

    expect(seller.getBalance('BTC')).toMatchObject({
      available: '0.99',
      locked: '0',
    });
  });

  it('sells nothing when one satoshi is worth more than its total', () => {
    exchange
      .createTrader()
      .placeOrder({ price: '1000000000000', qty: '0.00000001' });

    const order = exchange
      .createTrader()
      .placeOrder({ orderType: 'market', side: 'sell', total: '5000' });

    expect(order).toMatchObject({ state: 'cancelled', filledQty: '0' });
  });
});
