import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { applyTransferEvent } from '../../functions/src/transfers/events/applyTransferEvent';
import { setUpDeposits } from './setUpDeposits';
import { createHoldingsEvents } from './simulatedHoldings';

const ADDRESSES_PER_POOL = 60;

export async function seedCustody(
  dependencies: ServerDependencies,
): Promise<void> {
  await setUpDeposits(dependencies, ADDRESSES_PER_POOL);
  const events = await createHoldingsEvents(dependencies);
  await Promise.all(
    events.map(event => applyTransferEvent(dependencies, event)),
  );
}
