import { queryMatchingStates } from '../../../domain/trading/queries';
import type { ServerDependencies } from '../core/dependencies';
import { readQuery } from '../core/firestore';
import { commitBatch } from './commitBatch';

/**
 * Activates triggered stop orders that a crash or a halt interrupted. The next
 * command of the market would do so too; this covers a market that gets none.
 */
export async function resumeStopOrders(
  dependencies: ServerDependencies,
): Promise<void> {
  for (const state of await readQuery(dependencies, queryMatchingStates())) {
    let hasDueActivations = state.triggerRange !== undefined;
    while (hasDueActivations) {
      ({ hasDueActivations } = await commitBatch(dependencies, state.id, []));
    }
  }
}
