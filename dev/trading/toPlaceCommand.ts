import { randomUUID } from 'node:crypto';
import type { OrderTerms } from '../../domain/trading/types';

export function toPlaceCommand(terms: OrderTerms) {
  return { type: 'place' as const, idempotencyKey: randomUUID(), ...terms };
}
