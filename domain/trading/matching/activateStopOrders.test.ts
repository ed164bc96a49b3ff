import { InMemoryExchange } from '../../../tests/support/trading/InMemoryExchange';
import { createCancelCommand } from '../commands';

const STOP_LOSS = {
  orderType: 'stop_limit',
  side: 'sell',
  stopPrice: '94000000',
  price: '93000000',
} as const;

const OCO = {
  orderType: 'oco',
  side: 'sell',
  price: '99000000',
  stopPrice: '94000000',
  stopLimitPrice: '93000000',
} as const;

let exchange: InMemoryExchange;

beforeEach(() => {
  exchange = new InMemoryExchange();
});

function placeBid(price: string, qty = '0.01') {
  return exchange.createTrader().placeOrder({ price, qty });
}

describe('a stop-limit order', () => {
  it('locks its funds while it waits', () => {
    const seller = exchange.createTrader();

    seller.placeOrder(STOP_LOSS);

    expect(seller.getBalance('BTC').locked).toBe('0.01');
  });

  it('stays out of the book until a trade reaches its stop', () => {
    exchange.createTrader().placeOrder(STOP_LOSS);
    exchange.tradeAt('94001000');

    expect(placeBid('93500000').state).toBe('open');
  });

  it('fills as taker when a trade is exactly at its stop', () => {
    const order = exchange.createTrader().placeOrder(STOP_LOSS);
    placeBid('93500000');

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(order)).toMatchObject({
      state: 'filled',
      liquidity: 'taker',
      avgFillPrice: '93500000',
    });
  });

  it('rests at its limit once triggered, if nothing is there to take', () => {
    const order = exchange.createTrader().placeOrder(STOP_LOSS);
    exchange.tradeAt('90000000');

    placeBid('93000000');

    expect(exchange.getOrder(order)).toMatchObject({
      state: 'filled',
      liquidity: 'maker',
    });
  });

  it('triggers on a rising price if it is a buy', () => {
    const order = exchange
      .createTrader()
      .placeOrder({ orderType: 'stop_limit', stopPrice: '96000000' });

    exchange.tradeAt('96500000');

    expect(exchange.getOrder(order).triggeredAt).toBeDefined();
  });

  it('goes before a newer order whose stop is nearer', () => {
    const older = exchange.createTrader().placeOrder(STOP_LOSS);
    exchange.createTrader().placeOrder({ ...STOP_LOSS, stopPrice: '94500000' });
    placeBid('93000000');

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(older).state).toBe('filled');
  });

  it('is triggered by the fill of another stop order', () => {
    exchange.createTrader().placeOrder(STOP_LOSS);
    const lower = exchange
      .createTrader()
      .placeOrder({ ...STOP_LOSS, stopPrice: '93000000' });
    placeBid('93000000', '0.02');

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(lower).state).toBe('filled');
  });

  it('is triggered by the first trade of a sweep that ends above its stop', () => {
    const order = exchange.createTrader().placeOrder(STOP_LOSS);
    exchange.createTrader().placeOrder({ side: 'sell', price: '94000000' });
    exchange.createTrader().placeOrder({ side: 'sell', price: '96000000' });

    placeBid('96000000', '0.02');

    expect(exchange.getOrder(order).triggeredAt).toBeDefined();
  });

  it('does not trigger after a cancel', () => {
    const seller = exchange.createTrader();
    const cancelled = seller.sendCommand(
      createCancelCommand(seller.placeOrder(STOP_LOSS)),
    );

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(cancelled)).toEqual(cancelled);
  });
});

describe('an OCO order', () => {
  it('locks its coins once', () => {
    const seller = exchange.createTrader({ BTC: '0.01' });

    seller.placeOrder(OCO);

    expect(seller.getBalance('BTC')).toMatchObject({
      available: '0',
      locked: '0.01',
    });
  });

  it('loses its stop when the take-profit fills', () => {
    const order = exchange.createTrader().placeOrder(OCO);
    placeBid('99000000');

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(order)).toMatchObject({
      state: 'filled',
      price: '99000000',
    });
  });

  it('moves to its stop-limit price when the stop triggers', () => {
    const order = exchange.createTrader().placeOrder(OCO);

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(order)).toMatchObject({
      state: 'open',
      price: '93000000',
      takeProfitPrice: '99000000',
    });
  });

  it('protects the coins that a partly filled take-profit leaves', () => {
    const order = exchange.createTrader().placeOrder(OCO);
    placeBid('99000000', '0.004');
    placeBid('93000000');

    exchange.tradeAt('94000000');

    expect(exchange.getOrder(order)).toMatchObject({
      state: 'filled',
      exactValue: '954000',
    });
  });
});
