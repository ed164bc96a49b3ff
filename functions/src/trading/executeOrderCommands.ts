import type { User } from '../../../domain/auth/types';
import { findAccessRefusal } from '../../../domain/core/access';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { ParsedOrderCommand } from '../../../domain/trading/commands';
import type { UserCommand } from '../../../domain/trading/matching/types';
import type { ServerDependencies } from '../core/dependencies';
import { deriveDocumentId, hashRequest } from '../core/idempotency';
import type { CallHandler } from '../core/serverArea';
import { CommandQueue } from './CommandQueue';
import { CommandRateLimiter } from './CommandRateLimiter';
import { commitBatch } from './commitBatch';

export function deriveOrderId(userId: string, idempotencyKey: string): string {
  return deriveDocumentId('order', userId, idempotencyKey);
}

export function toUserCommand(
  { id: userId, feePlanId }: Pick<User, 'id' | 'feePlanId'>,
  command: ParsedOrderCommand,
): UserCommand {
  if (command.type === 'cancel') {
    return { ...command, userId };
  }
  return {
    ...command,
    userId,
    feePlanId,
    newOrderId: deriveOrderId(userId, command.idempotencyKey),
    requestHash: hashRequest(command),
  };
}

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
