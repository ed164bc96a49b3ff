import * as z from 'zod';
import { ENQUIRY_CATEGORIES } from './types';

const MAX_SUBJECT_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
export const MAX_ENQUIRIES_PER_DAY = 20;
export const MAX_HOLIDAY_COUNT = 500;

const MAX_CONTACT_LENGTH = 200;

export const enquiryFormSchema = z.strictObject({
  category: z.enum(ENQUIRY_CATEGORIES),
  subject: z
    .string()
    .trim()
    .min(1, 'enquiry_subject_required')
    .max(MAX_SUBJECT_LENGTH, 'enquiry_subject_too_long'),
  body: z
    .string()
    .trim()
    .min(1, 'enquiry_body_required')
    .max(MAX_BODY_LENGTH, 'enquiry_body_too_long'),
});

export const enquiryReplySchema = z
  .string()
  .trim()
  .min(1, 'enquiry_reply_required')
  .max(MAX_BODY_LENGTH, 'enquiry_reply_too_long');

/** A field left blank is stored as absent. */
const optionalContactSchema = z
  .string()
  .trim()
  .max(MAX_CONTACT_LENGTH, 'support_contact_too_long')
  .transform(text => text || undefined)
  .optional();

export const supportContactsSchema = z.strictObject({
  email: z
    .string()
    .trim()
    .max(MAX_CONTACT_LENGTH, 'support_contact_too_long')
    .pipe(z.email('support_email_invalid')),
  phone: optionalContactSchema.refine(
    phone => phone === undefined || /^\+?\d[\d -]{2,18}\d$/.test(phone),
    'support_phone_invalid',
  ),
  centreAddress: optionalContactSchema,
  koreanCentreAddress: optionalContactSchema,
});
