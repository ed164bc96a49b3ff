import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import {
  calendarDateSchema,
  documentIdSchema,
  emptyRequestSchema,
  idempotencyKeySchema,
} from '../core/schemas';
import { pageRequestSchema } from '../staff/schemas';
import type { StaffPage, WithCustomer } from '../staff/types';
import {
  enquiryFormSchema,
  enquiryReplySchema,
  supportContactsSchema,
} from './schemas';
import {
  ENQUIRY_STATES,
  type Enquiry,
  type Holidays,
  type SupportContacts,
} from './types';

const enquiryRequestSchema = z.strictObject({ enquiryId: documentIdSchema });

export const supportContract = {
  collections: {
    enquiries: defineCollection<Enquiry>('owner'),
    holidays: defineCollection<Holidays>('public'),
    supportContacts: defineCollection<SupportContacts>('public'),
  },
  callables: {
    // A frozen account can still contact support.
    submitEnquiry: defineCallable(
      'session',
      enquiryFormSchema.extend({
        idempotencyKey: idempotencyKeySchema,
        attachmentRef: documentIdSchema.optional(),
      }),
    ).returns<Enquiry>(),
    listEnquiries: defineCallable(
      'staff',
      pageRequestSchema.extend({ state: z.enum(ENQUIRY_STATES) }),
    ).returns<StaffPage<WithCustomer<Enquiry>>>(),
    getEnquiry: defineCallable('staff', enquiryRequestSchema).returns<
      WithCustomer<Enquiry>
    >(),
    getEnquiryAttachmentUrl: defineCallable(
      'staff',
      enquiryRequestSchema,
    ).returns<{ url: string }>(),
    answerEnquiry: defineCallable(
      'staff',
      enquiryRequestSchema.extend({ reply: enquiryReplySchema }),
    ).returns<Enquiry>(),
    closeEnquiry: defineCallable(
      'staff',
      enquiryRequestSchema,
    ).returns<Enquiry>(),
    getSupportDetails: defineCallable('staff', emptyRequestSchema).returns<{
      holidays?: Holidays;
      contacts?: SupportContacts;
    }>(),
    setHoliday: defineCallable(
      'staff',
      z.strictObject({ date: calendarDateSchema, isHoliday: z.boolean() }),
    ).returns<Holidays>(),
    saveSupportContacts: defineCallable(
      'staff',
      supportContactsSchema,
    ).returns<SupportContacts>(),
  },
  errorCodes: [
    'enquiry_subject_required',
    'enquiry_subject_too_long',
    'enquiry_body_required',
    'enquiry_body_too_long',
    'enquiry_daily_limit',
  ],
  staffErrorCodes: [
    'enquiry_reply_required',
    'enquiry_reply_too_long',
    'holiday_limit',
    'support_email_invalid',
    'support_phone_invalid',
    'support_contact_too_long',
  ],
} as const satisfies AreaContract;
