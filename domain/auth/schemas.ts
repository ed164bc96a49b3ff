import * as z from 'zod';

export const MFA_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_INPUT_LENGTH = 32;
export const MAX_DEVICE_NAME_LENGTH = 80;

/** Folds full-width characters and drops the separators of a pasted code. */
function removeCodeFormatting(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export const mfaCodeSchema = z
  .string()
  .max(MAX_CODE_INPUT_LENGTH, 'mfa_code_malformed')
  .overwrite(removeCodeFormatting)
  .regex(/^\d{6}$/, 'mfa_code_malformed');

/** 16 characters of Crockford base32, which reads O as 0, and I and L as 1. */
export const recoveryCodeSchema = z
  .string()
  .max(MAX_CODE_INPUT_LENGTH, 'recovery_code_malformed')
  .overwrite(removeCodeFormatting)
  .toUpperCase()
  .overwrite(code => code.replace(/O/g, '0').replace(/[IL]/g, '1'))
  .regex(/^[0-9A-TV-Z]{16}$/, 'recovery_code_malformed');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'email_required')
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .regex(z.regexes.email, 'email_invalid');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

/** One line, because security e-mail quotes it. */
export const deviceNameSchema = z
  .string()
  .max(MAX_DEVICE_NAME_LENGTH)
  .overwrite(name => name.replace(/\s+/g, ' '))
  .trim()
  .min(1);

/** The format that firestore.rules accepts for a device token. */
export const pushTokenSchema = z.string().regex(/^[\w:-]{8,256}$/);

export const mfaCodeRequestSchema = z.strictObject({ mfaCode: mfaCodeSchema });
