import { randomUUID } from 'node:crypto';
import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import type { Random } from '../../dev/random/createSeededRandom';
import { createCallFunction } from '../../dev/server/createCallFunction';
import {
  createBankDepositEvent,
  createCoinDepositEvent,
  generateTransactionId,
} from '../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../dev/transfers/postTransferEvent';
import type { CallFunction } from '../../domain/contract';
import { getBalanceId } from '../../domain/ledger/accounts';
import { INITIAL_MARKETS } from '../../domain/reference/initialMarkets';
import type { TransferEventInput } from '../../domain/transfers/transferEvent';
import type { Transfer, TransferState } from '../../domain/transfers/types';
import type { TestExchange, TestUser } from '../support/TestExchange';
import {
  CommandGenerator,
  drawItem,
} from '../support/trading/CommandGenerator';
import type { Acknowledgements } from './acknowledgements';
import type { LossyClient } from './LossyClient';

/** Small enough that some orders exceed them. */
export const INITIAL_BALANCES = { KRW: '20000000', BTC: '0.1', ZIL: '2000000' };

const MARKETS = INITIAL_MARKETS.filter(({ base }) => base in INITIAL_BALANCES);

export interface FaultContext {
  exchange: TestExchange;
  client: LossyClient;
  acknowledgements: Acknowledgements;
}

/** One user, who retries each command until it is acknowledged, and records it. */
export class FaultTrader {
  private readonly context: FaultContext;
  private readonly user: TestUser;
  private readonly random: Random;
  private readonly generators: CommandGenerator[];

  constructor(context: FaultContext, user: TestUser, random: Random) {
    this.context = context;
    this.user = user;
    this.random = random;
    this.generators = MARKETS.map(
      market => new CommandGenerator(user.userId, market, random),
    );
    for (const [symbol, amount] of Object.entries(INITIAL_BALANCES)) {
      this.recordDeposit(symbol, amount);
    }
  }

  async sendOrderCommands(commandCount: number): Promise<void> {
    const { createdOrders, finishedOrders } = this.context.acknowledgements;
    const commands = Array.from({ length: commandCount }, () =>
      drawItem(this.random, this.generators).drawCommand(),
    );
    const { results } = await this.sendCall(call =>
      call('executeOrderCommands', { commands }),
    );
    results.forEach((result, index) => {
      const orders =
        commands[index]?.type === 'cancel' ? finishedOrders : createdOrders;
      if ('order' in result) {
        orders.push(result.order);
      }
    });
  }

  async depositWon(): Promise<void> {
    const event = createBankDepositEvent(this.user, '300000');
    await this.postEvents([event, event]);
    this.recordDeposit('KRW', event.amount);
  }

  async depositCoins(): Promise<void> {
    const { exchange, client } = this.context;
    const event = await client.sendUntilAcknowledged(() =>
      createCoinDepositEvent(exchange.dependencies, this.user, 'BTC', '0.003'),
    );
    const shuffledEvents = [0, 1, event.confirmations, event.confirmations]
      .map(confirmations => ({ confirmations, sortKey: this.random() }))
      .sort((a, b) => a.sortKey - b.sortKey)
      .map(({ confirmations }) => ({ ...event, confirmations }));
    await this.postEvents(shuffledEvents);
    this.recordDeposit('BTC', event.amount);
  }

  /** Deposits first, so that the withdrawal is always funded. */
  async withdrawWon(): Promise<void> {
    await this.depositWon();
    const { exchange, acknowledgements } = this.context;
    const request = {
      symbol: 'KRW',
      amount: '200000',
      quotedFee: '1000',
      idempotencyKey: randomUUID(),
    };
    const transfer = await this.sendCall(async call =>
      call('requestWithdrawal', {
        ...request,
        mfaCode: await issueMfaCode(exchange.dependencies, this.user),
      }),
    );
    const state = drawItem<TransferState>(this.random, [
      'requested',
      'cancelled',
      'completed',
      'rejected',
    ]);
    await this.advanceWithdrawal(transfer, state);
    acknowledgements.withdrawals.push({ id: transfer.id, state });
  }

  async switchFeePlan(): Promise<void> {
    const { feePlanId } = await this.sendCall(call =>
      call('switchFeePlan', { feePlanId: 'reward' }),
    );
    this.context.acknowledgements.planSwitches.push({
      id: this.user.userId,
      feePlanId,
    });
  }

  private async advanceWithdrawal({ id }: Transfer, state: TransferState) {
    const claim = {
      type: 'payout_claim',
      payoutId: id,
      claimId: randomUUID(),
    } as const;
    const sent = {
      ...claim,
      type: 'payout_sent',
      transactionId: generateTransactionId('bank'),
    } as const;
    const failed = { ...claim, type: 'payout_failed' } as const;
    if (state === 'cancelled') {
      await this.sendCall(call => call('cancelWithdrawal', { transferId: id }));
    } else if (state === 'completed') {
      await this.postEvents([claim, sent, claim, sent]);
    } else if (state === 'rejected') {
      await this.postEvents([claim, failed, claim, failed]);
    }
  }

  private sendCall<Response>(send: (call: CallFunction) => Promise<Response>) {
    return this.context.client.sendUntilAcknowledged(functionsUrl =>
      send(createCallFunction(functionsUrl, this.user.idToken)),
    );
  }

  private async postEvents(events: TransferEventInput[]): Promise<void> {
    const { dependencies } = this.context.exchange;
    for (const event of events) {
      await this.context.client.sendUntilAcknowledged(functionsUrl =>
        postTransferEvent({ functionsUrl, dependencies }, event),
      );
    }
  }

  private recordDeposit(symbol: string, amount: string): void {
    const balanceId = getBalanceId({ userId: this.user.userId, symbol });
    this.context.acknowledgements.deposits.push([balanceId, amount]);
  }
}
