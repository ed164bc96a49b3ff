import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  MINUTE_MS,
  SECOND_MS,
  type EpochMs,
} from '../../../../domain/time/duration';

export const TIMESTAMP_HEADER = 'x-naru-timestamp';
export const SIGNATURE_HEADER = 'x-naru-signature';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface SignedContent {
  /** Unix seconds. */
  timestamp: string;
  body: Buffer | string;
}

/** Returns the hexadecimal HMAC-SHA256 of `<timestamp>.<body>`. */
export function signEvent(
  secret: string,
  { timestamp, body }: SignedContent,
): string {
  return createHmac('sha256', secret)
    .update(`${timestamp}.`)
    .update(body)
    .digest('hex');
}

export function isSignatureValid(
  secret: string,
  { signature, ...content }: SignedContent & { signature: string },
  now: EpochMs,
): boolean {
  const skewMs = Math.abs(now - Number(content.timestamp) * SECOND_MS);
  return (
    skewMs <= MAX_CLOCK_SKEW_MS &&
    /^[0-9a-f]{64}$/i.test(signature) &&
    timingSafeEqual(
      Buffer.from(signature, 'hex'),
      Buffer.from(signEvent(secret, content), 'hex'),
    )
  );
}
