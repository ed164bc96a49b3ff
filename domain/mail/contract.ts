import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { OutboxMail } from './types';

export const mailContract = {
  collections: { mailOutbox: defineCollection<OutboxMail>('server') },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
