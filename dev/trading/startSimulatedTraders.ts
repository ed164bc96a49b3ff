import { INITIAL_MARKETS } from '../../domain/reference/initialMarkets';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getFunctionsEmulatorUrl } from '../environment/processEnvironment';
import { repeatUntilAborted } from '../environment/repeatUntilAborted';
import { deleteSimulatedHistory } from './deleteSimulatedHistory';
import { TradingSimulator } from './TradingSimulator';

/** The Functions emulator runs one call at a time, so leave it mostly idle. */
const STEP_DELAY_MS = 300;

const STEPS_PER_CLEANUP = 200;

const BUSIEST_MARKET_ID = 'btc_krw';

/** Every fourth step trades the busiest market. */
const MARKET_ROTATION = INITIAL_MARKETS.filter(
  ({ id }) => id !== BUSIEST_MARKET_ID,
).flatMap(({ id }, index) =>
  index % 3 === 0 ? [BUSIEST_MARKET_ID, id] : [id],
);

/** Resolves once started, then runs until `signal` aborts. */
export async function startSimulatedTraders(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const simulator = new TradingSimulator(
    dependencies,
    getFunctionsEmulatorUrl(),
    Math.random,
  );

  async function runStep(stepIndex: number) {
    const marketId = MARKET_ROTATION[stepIndex % MARKET_ROTATION.length];
    await simulator.advanceMarket(marketId ?? BUSIEST_MARKET_ID);
    if ((stepIndex + 1) % STEPS_PER_CLEANUP === 0) {
      await deleteSimulatedHistory(dependencies.firestore);
    }
  }

  void repeatUntilAborted(runStep, {
    delayMs: STEP_DELAY_MS,
    signal,
    onError: error =>
      dependencies.logger.warn(`Simulated trading step failed: error=${error}`),
  });
}
