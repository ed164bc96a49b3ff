import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';

/** Values in Secret Manager, which every function is granted. */
export const SECRETS = [
  defineSecret('MFA_ENCRYPTION_KEY'),
  defineSecret('TRANSFER_EVENT_SECRET'),
  defineSecret('SMTP_URL'),
];

/** `firebase deploy` prompts for these, and saves them in .env.<project>. */
const PARAMETERS = [
  defineString('PHOTO_BUCKET', {
    description: 'The name of the private Cloud Storage bucket for photos',
  }),
  defineString('MAIL_FROM_ADDRESS', {
    description: 'The sender of all e-mail',
  }),
  defineString('SUPPORT_MAIL_ADDRESS', {
    description: 'The address that receives enquiries',
  }),
  defineString('ALERT_MAIL_ADDRESS', {
    description: 'The address that receives monitoring alerts',
  }),
  defineInt('MIN_BATCH_INTERVAL_MS', {
    description: 'The shortest time between two order batches of one market',
    default: 100,
  }),
  defineInt('MAX_BATCH_SIZE', {
    description: 'The most order commands in one batch',
    default: 100,
  }),
];

/**
 * Only a running function can call this: a deploy cannot read secrets. It
 * returns text, because `value()` turns a missing or invalid integer into 0.
 */
export function readParameterValues(): Record<string, string | undefined> {
  return Object.fromEntries(
    [...SECRETS, ...PARAMETERS].map(({ name }) => [name, process.env[name]]),
  );
}
