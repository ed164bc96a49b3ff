import { findAccessRefusal } from '../../../domain/core/access';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { ServerDependencies } from '../core/dependencies';
import type { CallHandler } from '../core/serverArea';
import { CommandQueue } from './CommandQueue';
import { CommandRateLimiter } from './CommandRateLimiter';
import { commitBatch } from './commitBatch';
import { toUserCommand } from './toUserCommand';

export function createCommandQueue(dependencies: ServerDependencies) {
  return new CommandQueue(dependencies, (marketId, commands) =>
    commitBatch(dependencies, marketId, commands),
  );
}

export function createOrderCommandsHandler(
  dependencies: ServerDependencies,
): CallHandler<'executeOrderCommands'> {
  const rateLimiter = new CommandRateLimiter();
  const queue = createCommandQueue(dependencies);

  // The transaction does not read the user again: a call that overlaps a
  // freeze or a plan switch counts as having come first.
  return async ({ commands }, { caller: { user }, clock }) => {
    const refusal = findAccessRefusal(user, 'verified');
    if (refusal && commands.some(command => command.type !== 'cancel')) {
      throw new RefusalError(refusal);
    }
    rateLimiter.recordCommands(user.id, commands.length, clock.now());
    const results = await queue.submitCommands(
      commands.map(command => toUserCommand(user, command)),
    );
    return { results };
  };
}
