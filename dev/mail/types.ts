import type { Mail } from '../../domain/mail/types';
import type { EpochMs } from '../../domain/time/duration';

export interface ReceivedMail extends Mail {
  id: string;
  receivedAt: EpochMs;
}

/** What the Auth emulator would have mailed. */
export interface PasswordResetLink {
  email: string;
  oobLink: string;
}
