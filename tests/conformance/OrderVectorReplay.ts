import { getBaseSymbol } from '../../domain/reference/marketId';
import type { ParsedOrderCommand } from '../../domain/trading/commands';
import type { Order, Side } from '../../domain/trading/types';
import { createCommandQueue } from '../../functions/src/trading/executeOrderCommands';
import {
  deriveOrderId,
  toUserCommand,
} from '../../functions/src/trading/toUserCommand';
import type { TestExchange, TestUser } from '../support/TestExchange';

type VectorCommand = { userRef: string; orderRef: string } & (
  { type: 'place'; side: Side; price: string; qty: string } | { type: 'cancel' }
);

export interface OrderVector {
  marketId: string;
  tickSize: string;
  users: {
    userRef: string;
    feePlanId: string;
    avgCostKrw: string;
    balances: Record<string, string>;
  }[];
  commands: VectorCommand[];
  expectedTrades: {
    makerOrderRef: string;
    takerOrderRef: string;
    price: string;
    qty: string;
  }[];
  expectedOrders: Record<string, Partial<Order>>;
  expectedBalances: Record<
    string,
    Record<string, { available: string; locked: string }>
  >;
  expectedAvgCostKrw: Record<string, string>;
  expectedExchangeKrw: string;
}

const getIdempotencyKey = (orderRef: string) => `vector-${orderRef}`;

/** Sends a vector's commands, and maps its references to stored ids. */
export class OrderVectorReplay {
  private readonly exchange: TestExchange;
  private readonly vector: OrderVector;
  private readonly users = new Map<string, TestUser & { feePlanId: string }>();

  constructor(exchange: TestExchange, vector: OrderVector) {
    this.exchange = exchange;
    this.vector = vector;
  }

  async createMarketAndUsers() {
    const { marketId, tickSize, users } = this.vector;
    await this.exchange.updateDocument('markets', marketId, { tickSize });
    for (const { userRef, feePlanId, avgCostKrw, balances } of users) {
      const user = await this.exchange.createUser({
        feePlanId,
        balances,
        averageCosts: { [getBaseSymbol(marketId)]: avgCostKrw },
      });
      this.users.set(userRef, { ...user, feePlanId });
    }
  }

  async sendOnePerCall() {
    for (const command of this.vector.commands) {
      await this.getUser(command.userRef).call('executeOrderCommands', {
        commands: [this.toOrderCommand(command)],
      });
    }
  }

  /** Enters the callable's queue directly: concurrent calls have no set order. */
  async sendInBatches() {
    const commands = this.vector.commands.map(command => {
      const { userId: id, feePlanId } = this.getUser(command.userRef);
      return toUserCommand({ id, feePlanId }, this.toOrderCommand(command));
    });
    await createCommandQueue(this.exchange.dependencies).submitCommands(
      commands,
    );
  }

  getUser(userRef: string) {
    const user = this.users.get(userRef);
    if (!user) {
      throw new Error(`The vector has no such user: userRef=${userRef}`);
    }
    return user;
  }

  getOrderId(orderRef: string): string {
    const placement = this.vector.commands.find(
      command => command.type === 'place' && command.orderRef === orderRef,
    );
    if (!placement) {
      throw new Error(`The vector has no such order: orderRef=${orderRef}`);
    }
    const { userId } = this.getUser(placement.userRef);
    return deriveOrderId(userId, getIdempotencyKey(orderRef));
  }

  private toOrderCommand(command: VectorCommand): ParsedOrderCommand {
    const { marketId } = this.vector;
    if (command.type === 'cancel') {
      return {
        type: 'cancel',
        marketId,
        orderId: this.getOrderId(command.orderRef),
      };
    }
    const { userRef, orderRef, ...terms } = command;
    const idempotencyKey = getIdempotencyKey(orderRef);
    return { ...terms, marketId, orderType: 'limit', idempotencyKey };
  }
}
