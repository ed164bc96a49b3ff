import type { CallFunction } from '../../domain/contract';
import { MINUTE_MS, type EpochMs } from '../../domain/time/duration';
import type { OrderCommand } from '../../domain/trading/commands';
import { MAX_COMMANDS_PER_CALL } from '../../domain/trading/limits';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { readQuery, requireDocument } from '../../functions/src/core/firestore';
import { signInWithCustomToken } from '../accounts/identityToolkit';
import { openDevSession } from '../accounts/openDevSession';
import type { Random } from '../random/createSeededRandom';
import { createCallFunction } from '../server/createCallFunction';
import { toPlaceCommand } from './toPlaceCommand';
import { planMakerCommands } from './makerStrategy';
import { advanceMarketModel, type MarketModel } from './marketModel';
import { readMarketModel } from './readMarketModel';
import { SIMULATED_MAKER_ID, SIMULATED_TAKER_ID } from './simulatedAccounts';
import { planTakerOrders } from './takerStrategy';

/** An ID token expires after an hour. */
const SIGN_IN_LIFETIME_MS = 50 * MINUTE_MS;

/** A maker and a taker who place real orders through the callable. */
export class TradingSimulator {
  private readonly dependencies: ServerDependencies;
  private readonly functionsUrl: string;
  private readonly random: Random;
  private readonly models = new Map<string, MarketModel>();
  private readonly clients = new Map<
    string,
    { call: CallFunction; expiresAt: EpochMs }
  >();

  constructor(
    dependencies: ServerDependencies,
    functionsUrl: string,
    random: Random,
  ) {
    this.dependencies = dependencies;
    this.functionsUrl = functionsUrl;
    this.random = random;
  }

  /** Moves the market's fair price, trades towards it, and restores the book. */
  async advanceMarket(marketId: string): Promise<void> {
    const { dependencies, models, random } = this;
    const market = await requireDocument(dependencies, 'markets', marketId);
    if (market.status === 'halted') {
      return;
    }
    const restingOrders = await readQuery(dependencies, {
      collection: 'orders',
      filters: [['marketId', '==', marketId]],
      orderBy: [['bookPriority', 'asc']],
    });
    const previousModel =
      models.get(marketId) ??
      (await readMarketModel(dependencies, marketId, random));
    const model = advanceMarketModel(
      { ...previousModel, market },
      restingOrders,
      dependencies.clock.now(),
    );
    models.set(marketId, model);

    const takerOrders = planTakerOrders(model, restingOrders);
    await this.sendCommands(
      SIMULATED_TAKER_ID,
      takerOrders.map(toPlaceCommand),
    );
    await this.sendCommands(
      SIMULATED_MAKER_ID,
      planMakerCommands(model, restingOrders),
    );
  }

  /** Commands past the call limit are dropped; the next step plans them again. */
  private async sendCommands(userId: string, commands: OrderCommand[]) {
    if (commands.length > 0) {
      const call = await this.getSignedInClient(userId);
      await call('executeOrderCommands', {
        commands: commands.slice(0, MAX_COMMANDS_PER_CALL),
      });
    }
  }

  private async getSignedInClient(userId: string): Promise<CallFunction> {
    const now = this.dependencies.clock.now();
    const client = this.clients.get(userId);
    if (client && client.expiresAt > now) {
      return client.call;
    }
    const { customToken } = await openDevSession(this.dependencies, userId);
    const idToken = await signInWithCustomToken(customToken);
    const call = createCallFunction(this.functionsUrl, idToken);
    this.clients.set(userId, { call, expiresAt: now + SIGN_IN_LIFETIME_MS });
    return call;
  }
}
