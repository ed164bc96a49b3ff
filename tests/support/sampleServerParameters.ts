/** A valid value for every parameter and secret of a deployment. */
export const SAMPLE_SERVER_PARAMETERS = {
  MFA_ENCRYPTION_KEY: 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=',
  TRANSFER_EVENT_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  PHOTO_BUCKET: 'example-photos',
  MAIL_FROM_ADDRESS: 'no-reply@example.com',
  SUPPORT_MAIL_ADDRESS: 'support@example.com',
  ALERT_MAIL_ADDRESS: 'alerts@example.com',
  MIN_BATCH_INTERVAL_MS: '50',
  MAX_BATCH_SIZE: '100',
};
