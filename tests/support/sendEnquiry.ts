import { randomUUID } from 'node:crypto';
import type { RequestOf } from '../../domain/contract';
import type { TestSession } from './TestExchange';

export function sendEnquiry(
  user: TestSession,
  fields: Partial<RequestOf<'submitEnquiry'>> = {},
) {
  return user.call('submitEnquiry', {
    idempotencyKey: randomUUID(),
    category: 'deposit',
    subject: 'Missing deposit',
    body: 'It has not arrived.',
    ...fields,
  });
}
