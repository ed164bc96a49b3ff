import { InMemoryExchange } from '../../../tests/support/trading/InMemoryExchange';
import { createCancelCommand } from '../commands';
import { getOrderReceipt } from '../order/orderReceipt';

let exchange: InMemoryExchange;

beforeEach(() => {
  exchange = new InMemoryExchange();
});

function getFeeAccountAmount() {
  const { balances } = exchange.getRecords();
  return balances.find(({ userId }) => userId === 'exchange-fees-btc_krw')
    ?.available;
}

describe('a buy of 0.01 BTC at 95,000,000', () => {
  it('locks price × qty plus the taker fee', () => {
    const buyer = exchange.createTrader({ KRW: '1000000' });

    buyer.placeOrder();

    expect(buyer.getBalance('KRW')).toMatchObject({
      available: '49335',
      locked: '950665',
    });
  });

  it('releases the unused taker fee when 40% fills as maker', () => {
    const order = exchange.createTrader().placeOrder();

    exchange.createTrader().placeOrder({ side: 'sell', qty: '0.004' });

    expect(getOrderReceipt(exchange.getOrder(order))).toMatchObject({
      reservedAmount: '950665',
      settledKrw: '380190',
      valueKrw: '380000',
      feeKrw: '190',
      lockedAmount: '570399',
      releasedAmount: '76',
    });
  });

  it('releases the unfilled lock when it is cancelled', () => {
    const buyer = exchange.createTrader({ KRW: '1000000' });
    const order = buyer.placeOrder();
    exchange.createTrader().placeOrder({ side: 'sell', qty: '0.004' });

    buyer.sendCommand(createCancelCommand(order));

    expect(buyer.getBalance('KRW')).toMatchObject({
      available: '619810',
      locked: '0',
    });
  });

  it('releases the price improvement when it fills as taker', () => {
    exchange.createTrader().placeOrder({ side: 'sell', price: '94900000' });

    const order = exchange.createTrader().placeOrder();

    expect(getOrderReceipt(order)).toMatchObject({
      settledKrw: '949665',
      feeKrw: '665',
      lockedAmount: '0',
      releasedAmount: '1000',
    });
  });

  it('has mixed liquidity after a taker fill and a maker fill', () => {
    const seller = exchange.createTrader();
    seller.placeOrder({ side: 'sell', qty: '0.004' });
    const order = exchange.createTrader().placeOrder();

    seller.placeOrder({ side: 'sell', qty: '0.006' });

    expect(exchange.getOrder(order)).toMatchObject({
      liquidity: 'mixed',
      feePaid: '551',
    });
  });

  it('pays the same fee in 100 fills as in one', () => {
    const order = exchange.createTrader().placeOrder();
    const seller = exchange.createTrader();

    for (let index = 0; index < 100; index++) {
      seller.placeOrder({ side: 'sell', qty: '0.0001' });
    }

    expect(exchange.getOrder(order).feePaid).toBe('475');
  });
});

describe('fees', () => {
  it('rounds down what a seller receives', () => {
    exchange.createTrader().placeOrder();
    const seller = exchange.createTrader({ KRW: '0' });

    seller.placeOrder({ side: 'sell', qty: '0.0001' });

    expect(seller.getBalance('KRW').available).toBe('9493');
  });

  it('credits a Reward maker the rebate', () => {
    const seller = exchange.createTrader({ KRW: '0', feePlanId: 'reward' });
    seller.placeOrder({ side: 'sell' });

    exchange.createTrader().placeOrder();

    expect(seller.getBalance('KRW').available).toBe('948765');
  });

  it('credits a Reward taker no rebate', () => {
    exchange.createTrader().placeOrder();
    const seller = exchange.createTrader({ KRW: '0', feePlanId: 'reward' });

    seller.placeOrder({ side: 'sell' });

    expect(seller.getBalance('KRW').available).toBe('948100');
  });

  it("credits both fees, less the rebate, to the market's fee account", () => {
    exchange.createTrader({ feePlanId: 'reward' }).placeOrder({ side: 'sell' });

    exchange.createTrader().placeOrder();

    expect(getFeeAccountAmount()).toBe('1900');
  });
});

describe('profit and loss', () => {
  it('averages a buy and its fee into the cost, counting locked coins', () => {
    const buyer = exchange.createTrader({ BTC: '0.01' });
    buyer.placeOrder({ side: 'sell', price: '99000000' });
    exchange.createTrader().placeOrder({ side: 'sell' });

    buyer.placeOrder();

    expect(buyer.getBalance('BTC').avgCostKrw).toBe('92533250');
  });

  it('leaves the average cost unchanged by a sell', () => {
    exchange.createTrader().placeOrder();
    const seller = exchange.createTrader();

    seller.placeOrder({ side: 'sell' });

    expect(seller.getBalance('BTC').avgCostKrw).toBe('90000000');
  });

  it('stores (price − average cost) × qty − fee on the sell fill only', () => {
    exchange.createTrader().placeOrder();

    exchange.createTrader().placeOrder({ side: 'sell' });

    expect(
      exchange.fills.map(fill => [fill.side, fill.realisedPnlKrw]),
    ).toEqual([
      ['buy', undefined],
      ['sell', '49335'],
    ]);
  });

  it('realises a loss on the sell that empties a holding', () => {
    exchange.createTrader().placeOrder({ price: '80000000' });
    const seller = exchange.createTrader({ BTC: '0.01' });

    const order = seller.placeOrder({ side: 'sell', price: '80000000' });

    expect(order.realisedPnlKrw).toBe('-100560');
  });
});
