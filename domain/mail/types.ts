import type { EpochMs } from '../time/duration';

/** Plain text only, so that markup in a user's words stays text. */
export interface Mail {
  /** One address. */
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

/** A mail that the SMTP server has not accepted yet. */
export interface OutboxMail extends Mail {
  id: string;
  createdAt: EpochMs;
  attemptCount: number;
  /** During an attempt, this is the end of that attempt's lease. */
  nextAttemptAt: EpochMs;
}
