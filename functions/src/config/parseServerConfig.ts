import * as z from 'zod';
import type { ServerSettings } from '../core/dependencies';

const MFA_KEY_BYTE_COUNT = 32;

interface ServerConfig {
  smtpUrl: string;
  photoBucketName: string;
  settings: ServerSettings;
}

// A secret piped from a shell command ends with a line break.
const requiredText = z
  .string('is not set')
  .trim()
  .min(1, { error: 'is not set', abort: true });

const mailAddress = requiredText.pipe(z.email('must be an e-mail address'));

const wholeNumber = requiredText
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const parametersSchema = z.object({
  MFA_ENCRYPTION_KEY: requiredText.refine(
    key => Buffer.from(key, 'base64').length === MFA_KEY_BYTE_COUNT,
    `must be ${MFA_KEY_BYTE_COUNT} bytes in base64`,
  ),
  TRANSFER_EVENT_SECRET: requiredText.min(
    32,
    'must have 32 characters or more',
  ),
  SMTP_URL: requiredText.pipe(
    z
      .url({
        protocol: /^smtps?$/,
        error: 'must be an smtp:// or smtps:// URL',
      })
      // nodemailer reads a query as options, which could turn TLS checks off.
      .refine(url => !url.includes('?'), 'must have no query'),
  ),
  PHOTO_BUCKET: requiredText,
  MAIL_FROM_ADDRESS: mailAddress,
  SUPPORT_MAIL_ADDRESS: mailAddress,
  ALERT_MAIL_ADDRESS: mailAddress,
  MIN_BATCH_INTERVAL_MS: wholeNumber,
  MAX_BATCH_SIZE: wholeNumber.pipe(z.int().min(1, 'must be 1 or more')),
});

/** Throws an error that names every invalid parameter, and holds no value. */
export function parseServerConfig(
  values: Record<string, unknown>,
): ServerConfig {
  const { data, error } = parametersSchema.safeParse(values);
  if (error) {
    const problems = error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}`,
    );
    throw new Error(`Invalid server settings: ${problems.join('; ')}`);
  }
  return {
    smtpUrl: data.SMTP_URL,
    photoBucketName: data.PHOTO_BUCKET,
    settings: {
      mfaEncryptionKey: data.MFA_ENCRYPTION_KEY,
      transferEventSecret: data.TRANSFER_EVENT_SECRET,
      mailFromAddress: data.MAIL_FROM_ADDRESS,
      supportMailAddress: data.SUPPORT_MAIL_ADDRESS,
      alertMailAddress: data.ALERT_MAIL_ADDRESS,
      minBatchIntervalMs: data.MIN_BATCH_INTERVAL_MS,
      maxBatchSize: data.MAX_BATCH_SIZE,
    },
  };
}
