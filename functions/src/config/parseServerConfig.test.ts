import { SAMPLE_SERVER_PARAMETERS } from '../../../tests/support/sampleServerParameters';
import { parseServerConfig } from './parseServerConfig';

const parseWith = (overrides: Record<string, unknown>) =>
  parseServerConfig({ ...SAMPLE_SERVER_PARAMETERS, ...overrides });

it('maps each parameter to its setting', () => {
  expect(parseServerConfig(SAMPLE_SERVER_PARAMETERS)).toEqual({
    smtpUrl: 'smtps://user:password@smtp.example.com:465',
    photoBucketName: 'example-photos',
    settings: {
      mfaEncryptionKey: 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=',
      transferEventSecret: '0123456789abcdef0123456789abcdef',
      mailFromAddress: 'no-reply@example.com',
      supportMailAddress: 'support@example.com',
      alertMailAddress: 'alerts@example.com',
      minBatchIntervalMs: 50,
      maxBatchSize: 100,
    },
  });
});

it('removes the line break that ends a piped secret', () => {
  const { settings } = parseWith({
    TRANSFER_EVENT_SECRET: '0123456789abcdef0123456789abcdef\n',
  });

  expect(settings.transferEventSecret).toBe('0123456789abcdef0123456789abcdef');
});

it('names every missing parameter in one error', () => {
  expect(() =>
    parseWith({ MFA_ENCRYPTION_KEY: '', SMTP_URL: undefined }),
  ).toThrow(
    new Error(
      'Invalid server settings: MFA_ENCRYPTION_KEY is not set; SMTP_URL is not set',
    ),
  );
});

it.each([
  ['MFA_ENCRYPTION_KEY', 'c2hvcnQ=', 'must be 32 bytes in base64'],
  ['TRANSFER_EVENT_SECRET', 'short', 'must have 32 characters or more'],
  ['SMTP_URL', 'smtp.example.com', 'must be an smtp:// or smtps:// URL'],
  ['SMTP_URL', 'smtp://smtp.example.com?ignoreTLS=true', 'must have no query'],
  ['ALERT_MAIL_ADDRESS', 'alerts', 'must be an e-mail address'],
  ['MIN_BATCH_INTERVAL_MS', '-1', 'must be a whole number'],
  ['MIN_BATCH_INTERVAL_MS', '1s', 'must be a whole number'],
  ['MAX_BATCH_SIZE', '0', 'must be 1 or more'],
])('refuses %s=%s, which %s', (name, value, expectedProblem) => {
  expect(() => parseWith({ [name]: value })).toThrow(
    new Error(`Invalid server settings: ${name} ${expectedProblem}`),
  );
});
