import type { User } from '../../../domain/auth/types';
import type { ParsedOrderCommand } from '../../../domain/trading/commands';
import type { UserCommand } from '../../../domain/trading/matching/types';
import { deriveDocumentId, hashRequest } from '../core/idempotency';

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
