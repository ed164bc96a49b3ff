import { SECOND_MS } from '../../domain/time/duration';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getFunctionsEmulatorUrl } from '../environment/processEnvironment';
import { repeatUntilAborted } from '../environment/repeatUntilAborted';
import { advanceChains } from './advanceChains';
import { postTransferEvent, type EventReceiver } from './postTransferEvent';
import { custodianSettings, sendDuePayouts } from './simulatedCustodian';
import { createHoldingsEvents } from './simulatedHoldings';

const STEP_INTERVAL_MS = 3 * SECOND_MS;

/** Keeps no state of its own, so pending transfers continue after a restart. */
export async function runSimulatorStep(receiver: EventReceiver): Promise<void> {
  await advanceChains(receiver);
  if (custodianSettings.isEnabled) {
    await sendDuePayouts(receiver);
  }
  for (const event of await createHoldingsEvents(receiver.dependencies)) {
    await postTransferEvent(receiver, event);
  }
}

/** Resolves once started, then runs until `signal` aborts. */
export async function startTransferSimulators(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const receiver = { dependencies, functionsUrl: getFunctionsEmulatorUrl() };
  void repeatUntilAborted(() => runSimulatorStep(receiver), {
    delayMs: STEP_INTERVAL_MS,
    signal,
    onError: error =>
      dependencies.logger.error('A transfer simulator step failed', error),
  });
}
