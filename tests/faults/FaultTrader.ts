import { randomUUID } from 'node:crypto';
import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import { generateAddress } from '../../dev/addresses/generateAddress';
import type { Random } from '../../dev/random/createSeededRandom';
import {
  createBankDepositEvent,
  createCoinDepositEvent,
} from '../../dev/transfers/depositEvents';
import type { RequestOf } from '../../domain/contract';
import { getBalanceId } from '../../domain/ledger/accounts';
import { DEFAULT_FEE_PLAN_ID } from '../../domain/reference/initialFeePlans';
import { INITIAL_MARKETS } from '../../domain/reference/initialMarkets';
import type { TestUser } from '../support/TestExchange';
import {
  CommandGenerator,
  drawItem,
} from '../support/trading/CommandGenerator';
import type { FaultContext } from './faultContext';
import { postEvents } from './postEvents';
import {
  SCENARIOS_WITH_REVIEW,
  SCENARIOS_WITHOUT_REVIEW,
} from './withdrawalScenarios';

/** Small enough that some orders exceed them. */
export const INITIAL_BALANCES = { KRW: '20000000', BTC: '0.1', ZIL: '2000000' };

const MARKETS = INITIAL_MARKETS.filter(({ base }) => base in INITIAL_BALANCES);

type WithdrawalTerms = Omit<
  RequestOf<'requestWithdrawal'>,
  'idempotencyKey' | 'mfaCode'
>;

/** One user, who retries each command until it is acknowledged, and records it. */
export class FaultTrader {
  private readonly context: FaultContext;
  private readonly user: TestUser;
  private readonly random: Random;
  private readonly generators: CommandGenerator[];
  private feePlanId: string = DEFAULT_FEE_PLAN_ID;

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
    const { createdOrders, finishedOrders, orderPlans } =
      this.context.acknowledgements;
    const commands = Array.from({ length: commandCount }, () =>
      drawItem(this.random, this.generators).drawCommand(),
    );
    const { results } = await this.context.client.sendCall(this.user, call =>
      call('executeOrderCommands', { commands }),
    );
    results.forEach((result, index) => {
      if (!('order' in result)) {
        return;
      }
      if (commands[index]?.type === 'cancel') {
        finishedOrders.push(result.order);
      } else {
        createdOrders.push(result.order);
        orderPlans.push({ id: result.order.id, feePlanId: this.feePlanId });
      }
    });
  }

  async depositKrw(): Promise<void> {
    const event = createBankDepositEvent(this.user, '300000');
    await postEvents(this.context, [event, event]);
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
    await postEvents(this.context, shuffledEvents);
    this.recordDeposit('BTC', event.amount);
  }

  /** Deposits first, so that the withdrawal is always funded. */
  async withdrawKrw(): Promise<void> {
    await this.depositKrw();
    await this.runWithdrawal({
      symbol: 'KRW',
      amount: '200000',
      quotedFee: '1000',
    });
  }

  /** Deposits first. The address is new, so staff must review the withdrawal. */
  async withdrawCoins(): Promise<void> {
    await this.depositCoins();
    await this.runWithdrawal({
      symbol: 'BTC',
      amount: '0.002',
      quotedFee: '0.0005',
      address: generateAddress('bitcoin', randomUUID()),
    });
  }

  async switchFeePlan(): Promise<void> {
    const { exchange, client, acknowledgements } = this.context;
    const { userId } = this.user;
    const feePlanId = this.feePlanId === 'reward' ? 'low_fee' : 'reward';
    // Ends the 24-hour cooldown of the previous switch.
    await client.sendUntilAcknowledged(() =>
      exchange.updateDocument('users', userId, { feePlanChangedAt: 0 }),
    );
    await client.sendCall(this.user, call =>
      call('switchFeePlan', { feePlanId }),
    );
    this.feePlanId = feePlanId;
    acknowledgements.planSwitches.push({ id: userId, feePlanId });
  }

  /** Requests a withdrawal, and takes it through a random scenario. */
  private async runWithdrawal(terms: WithdrawalTerms): Promise<void> {
    const { context, user } = this;
    const idempotencyKey = randomUUID();
    const transfer = await context.client.sendCall(user, async call =>
      call('requestWithdrawal', {
        ...terms,
        idempotencyKey,
        mfaCode: await issueMfaCode(context.exchange.dependencies, user),
      }),
    );
    const { steps, expectedState } = drawItem(
      this.random,
      transfer.state === 'under_review'
        ? SCENARIOS_WITH_REVIEW
        : SCENARIOS_WITHOUT_REVIEW,
    );
    for (const runStep of steps) {
      await runStep({ ...context, user, transfer });
    }
    context.acknowledgements.withdrawals.push({
      id: transfer.id,
      state: expectedState,
    });
  }

  private recordDeposit(symbol: string, amount: string): void {
    const balanceId = getBalanceId({ userId: this.user.userId, symbol });
    this.context.acknowledgements.deposits.push([balanceId, amount]);
  }
}
