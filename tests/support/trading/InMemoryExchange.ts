import {
  CUSTODY_ACCOUNT_ID,
  createEmptyBalance,
} from '../../../domain/ledger/accounts';
import { Ledger } from '../../../domain/ledger/Ledger';
import type { BalanceChange } from '../../../domain/ledger/types';
import { Decimal, negateAmount } from '../../../domain/money/decimal';
import { INITIAL_FEE_PLANS } from '../../../domain/reference/initialFeePlans';
import type { Market } from '../../../domain/reference/types';
import {
  requireOrder,
  type CommandResult,
  type ParsedOrderCommand,
} from '../../../domain/trading/commands';
import {
  createMatchingState,
  matchCommands,
} from '../../../domain/trading/matching/matchCommands';
import { QUEUE_NAMES } from '../../../domain/trading/matching/queues';
import type {
  MarketSnapshot,
  UserCommand,
} from '../../../domain/trading/matching/types';
import { settleEvents } from '../../../domain/trading/settlement/settleEvents';
import type {
  Fill,
  Order,
  OrderTerms,
  TraderState,
} from '../../../domain/trading/types';
import { toUserCommand } from '../../../functions/src/trading/toUserCommand';
import { createPlaceCommand } from '../orderCommands';
import type { TradingRecords } from './tradingRecords';

export const BTC_MARKET: Market = {
  id: 'btc_krw',
  base: 'BTC',
  quote: 'KRW',
  qtyDecimals: 8,
  tickSize: '1000',
  minOrderKrw: '5000',
  status: 'open',
};

export type InMemoryTrader = ReturnType<InMemoryExchange['createTrader']>;

/** Runs the BTC market's matching and settlement with no database. */
export class InMemoryExchange {
  readonly market = { ...BTC_MARKET };
  readonly fills: Fill[] = [];
  state = createMatchingState(BTC_MARKET.id);
  lastPrice = '95000000';
  private readonly ledger = new Ledger(0);
  private readonly orders = new Map<string, Order>();
  private readonly traderStates = new Map<string, TraderState>();
  private traderCount = 0;

  /** The coins have an average cost of 90,000,000. */
  createTrader({ KRW = '100000000', BTC = '1', feePlanId = 'low_fee' } = {}) {
    const user = { id: `user${++this.traderCount}`, feePlanId };
    const userId = user.id;
    const costKrw = Decimal.mul(BTC, 90_000_000).toFixed();
    this.postDeposit({ userId, symbol: 'KRW', available: KRW });
    this.postDeposit({ userId, symbol: 'BTC', available: BTC, costKrw });
    const sendCommand = (command: ParsedOrderCommand) =>
      requireOrder({
        results: this.commitBatch([toUserCommand(user, command)]),
      });
    return {
      ...user,
      sendCommand,
      placeOrder: (terms?: Partial<OrderTerms>) =>
        sendCommand(createPlaceCommand(terms)),
      getBalance: (symbol: string) =>
        this.ledger.getBalance({ userId, symbol }),
    };
  }

  /** Two new traders trade 0.0001 BTC at `price`. No order may be in the way. */
  tradeAt(price: string): void {
    this.createTrader().placeOrder({ side: 'sell', price, qty: '0.0001' });
    this.createTrader().placeOrder({ side: 'buy', price, qty: '0.0001' });
  }

  commitBatch(commands: UserCommand[]): CommandResult[] {
    const result = matchCommands(this.getSnapshot(), commands);
    const changes = result.events.flatMap(event => event.entry.changes);
    this.ledger.addBalances(changes.map(createEmptyBalance));
    const settlement = settleEvents(
      this.ledger,
      [...this.traderStates.values()],
      result,
    );

    settlement.orders.forEach(order => this.orders.set(order.id, order));
    settlement.traderStates.forEach(state =>
      this.traderStates.set(state.id, state),
    );
    this.fills.push(...settlement.fills);
    this.state = result.state;
    this.lastPrice = this.fills.at(-1)?.price ?? this.lastPrice;
    return settlement.results;
  }

  getOrder({ id }: Pick<Order, 'id'>): Order {
    const order = this.orders.get(id);
    if (!order) {
      throw new Error(`Order does not exist: id=${id}`);
    }
    return order;
  }

  getRecords(): TradingRecords {
    return {
      orders: [...this.orders.values()],
      fills: this.fills,
      balances: this.ledger.getChangedBalances(),
      ledgerEntries: [...this.ledger.getEntries()],
      traderStates: [...this.traderStates.values()],
      transfers: [],
    };
  }

  private postDeposit(credit: BalanceChange & { available: string }): void {
    const { userId, symbol, available } = credit;
    const id = `${userId}_${symbol}_deposit`;
    const changes = [
      credit,
      {
        userId: CUSTODY_ACCOUNT_ID,
        symbol,
        available: negateAmount(available),
      },
    ];
    this.ledger.addBalances(changes.map(createEmptyBalance));
    this.ledger.postEntry({
      id,
      cause: { type: 'deposit', transferId: id },
      changes,
    });
  }

  private getSnapshot(): MarketSnapshot {
    const records = this.getRecords();
    const prefix = {
      orders: records.orders.filter(order => order.isOpen),
      isComplete: true,
    };
    return {
      ...records,
      now: 1,
      market: this.market,
      state: this.state,
      lastPrice: this.lastPrice,
      feePlans: INITIAL_FEE_PLANS,
      queuePrefixes: Object.fromEntries(
        QUEUE_NAMES.map(name => [name, prefix]),
      ),
    };
  }
}
