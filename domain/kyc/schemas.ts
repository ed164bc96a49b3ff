import * as z from 'zod';
import { findBank } from '../reference/banks';

export const EARLIEST_BIRTH_DATE = '1900-01-01';

const MAX_INPUT_LENGTH = 100;

/** Spaces, dashes, and the invisible marks that a contacts app copies. */
const NUMBER_SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;

/** Korean IDs and passports print names in Hangul syllables or Latin. */
const LEGAL_NAME_PATTERN =
  /^[가-힣\p{Script=Latin}][가-힣\p{Script=Latin} ,.'’-]+$/u;
const MOBILE_NUMBER_PATTERN = /^(010\d{8}|01[16789]\d{7,8})$/;

/** NFKC turns full-width digits into ASCII. */
function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(NUMBER_SEPARATORS, '');
}

function toNationalNumber(text: string): string {
  return removeSeparators(text)
    .replace(/[().]/g, '')
    .replace(/^\+?820?/, '0');
}

/** NFKC also composes Hangul that was pasted as separate jamo. */
function normalizeName(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ');
}

export const bankAccountFieldsSchema = z.strictObject({
  bankCode: z
    .string()
    .max(3, 'bank_required')
    .refine(code => findBank(code) !== undefined, 'bank_required'),
  bankAccountNo: z
    .string()
    .max(MAX_INPUT_LENGTH, { error: 'bank_account_invalid', abort: true })
    .overwrite(removeSeparators)
    .regex(/^\d{10,14}$/, 'bank_account_invalid'),
});

/** The minimum age depends on the time, so `hasMinimumAge` checks it. */
export const identityDetailsSchema = z.strictObject({
  legalName: z
    .string()
    .max(MAX_INPUT_LENGTH, { error: 'legal_name_invalid', abort: true })
    .overwrite(normalizeName)
    .min(1, 'legal_name_required')
    .regex(LEGAL_NAME_PATTERN, 'legal_name_invalid'),
  birthDate: z.iso
    .date('birth_date_invalid')
    .refine(date => date >= EARLIEST_BIRTH_DATE, 'birth_date_invalid'),
  phone: z
    .string()
    .max(MAX_INPUT_LENGTH, { error: 'phone_invalid', abort: true })
    .overwrite(toNationalNumber)
    .regex(MOBILE_NUMBER_PATTERN, 'phone_invalid'),
  ...bankAccountFieldsSchema.shape,
});

export type BankAccountFields = z.infer<typeof bankAccountFieldsSchema>;
export type IdentityDetails = z.infer<typeof identityDetailsSchema>;
