import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../../../domain/time/duration';
import type { MailTransport } from '../mail/mailTransport';
import type { PhotoStorage } from '../photos/photoStorage';

export interface ServerSettings {
  /** 32 bytes in base64; encrypts TOTP secrets at rest. */
  mfaEncryptionKey: string;
  /** The HMAC key of `receiveTransferEvent`. */
  transferEventSecret: string;
  mailFromAddress: string;
  /** Receives enquiries. */
  supportMailAddress: string;
  /** Receives monitoring alerts. */
  alertMailAddress: string;
  /** The shortest time between two order transactions of one market. */
  minBatchIntervalMs: number;
  /** The most order commands that one transaction takes. */
  maxBatchSize: number;
}

export interface Logger {
  warn(message: string, ...details: unknown[]): void;
  error(message: string, ...details: unknown[]): void;
}

/** Everything outside the server's own code. An entry point hands it in. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  logger: Logger;
  mailTransport: MailTransport;
  photoStorage: PhotoStorage;
  settings: ServerSettings;
}
