import * as z from 'zod';
import type { DeletionObstacles } from '../account/types';
import type { User } from '../auth/types';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { documentIdSchema, emptyRequestSchema } from '../core/schemas';
import type { Language } from '../reference/types';
import {
  MAX_SEARCH_LENGTH,
  pageRequestSchema,
  reasonRequestSchema,
} from './schemas';
import {
  AUDIT_CATEGORIES,
  CUSTOMER_GROUPS,
  type AuditEntry,
  type CustomerProfile,
  type QueueName,
  type StaffPage,
  type WithCustomer,
} from './types';

const customerRequestSchema = z.strictObject({ userId: documentIdSchema });
const customerActionSchema = customerRequestSchema.extend(
  reasonRequestSchema.shape,
);

export const staffContract = {
  collections: { auditLog: defineCollection<AuditEntry>('server') },
  callables: {
    getSignedInStaff: defineCallable(
      'staff',
      emptyRequestSchema,
    ).returns<User>(),
    getQueueCounts: defineCallable('staff', emptyRequestSchema).returns<
      Record<QueueName, number>
    >(),
    listCustomers: defineCallable(
      'staff',
      pageRequestSchema.extend({
        group: z.enum(CUSTOMER_GROUPS).default('all'),
        /** A user id, or the start of an e-mail address or legal name. */
        search: z.string().max(MAX_SEARCH_LENGTH).normalize().trim().optional(),
      }),
    ).returns<StaffPage<User>>(),
    getCustomer: defineCallable(
      'staff',
      customerRequestSchema,
    ).returns<CustomerProfile>(),
    freezeCustomer: defineCallable(
      'staff',
      customerActionSchema,
    ).returns<object>(),
    unfreezeCustomer: defineCallable(
      'staff',
      customerActionSchema,
    ).returns<object>(),
    resetCustomerMfa: defineCallable(
      'staff',
      customerActionSchema,
    ).returns<object>(),
    recoverCustomerSignIn: defineCallable(
      'staff',
      customerActionSchema,
    ).returns<{
      /** The language for the password reset e-mail that must follow. */
      language: Language;
    }>(),
    listDeletionRequests: defineCallable('staff', pageRequestSchema).returns<
      StaffPage<User & { obstacles: DeletionObstacles }>
    >(),
    closeCustomerAccount: defineCallable(
      'staff',
      customerRequestSchema,
    ).returns<object>(),
    listAuditEntries: defineCallable(
      'staff',
      pageRequestSchema.extend({
        category: z.enum(AUDIT_CATEGORIES).optional(),
        userId: documentIdSchema.optional(),
      }),
    ).returns<StaffPage<WithCustomer<AuditEntry>>>(),
  },
  errorCodes: [],
  staffErrorCodes: [
    'own_account',
    'already_decided',
    'reason_required',
    'reason_too_long',
    'sign_in_recovery_required',
    'recovery_email_in_use',
  ],
} as const satisfies AreaContract;
