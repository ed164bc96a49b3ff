import { setTimeout as delay } from 'node:timers/promises';
import type { Random } from '../../dev/random/createSeededRandom';
import { createCallFunction } from '../../dev/server/createCallFunction';
import type { CallFunction, ErrorCode } from '../../domain/contract';
import { RefusalError } from '../../domain/core/RefusalError';
import { MINUTE_MS } from '../../domain/time/duration';
import type { TestSession } from '../support/TestExchange';
import { drawItem } from '../support/trading/CommandGenerator';
import type { RestartableServer } from './startRestartableServer';

const RESPONSE_DROP_RATE = 0.15;
const RETRY_DELAY_MS = 200;
const RETRY_TIMEOUT_MS = 5 * MINUTE_MS;

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'server_busy',
  'order_rate_limit',
  'mfa_code_expired',
];

/** Sends each attempt to a random server, and drops some of the responses. */
export class LossyClient {
  /** By cause. */
  readonly retryCounts: Record<string, number> = {};
  private readonly servers: RestartableServer[];
  private readonly random: Random;

  constructor(servers: RestartableServer[], random: Random) {
    this.servers = servers;
    this.random = random;
  }

  /** Repeats `sendRequest` until one of its responses gets through. */
  async sendUntilAcknowledged<Response>(
    sendRequest: (functionsUrl: string) => Promise<Response>,
  ): Promise<Response> {
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    while (Date.now() < deadline) {
      try {
        const response = await sendRequest(
          drawItem(this.random, this.servers).getUrl(),
        );
        if (this.random() >= RESPONSE_DROP_RATE) {
          return response;
        }
        this.countRetry('dropped response');
      } catch (error) {
        const code = error instanceof RefusalError ? error.code : undefined;
        if (code && !TRANSIENT_ERROR_CODES.includes(code)) {
          throw error;
        }
        this.countRetry(code ?? String(error));
      }
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(
      `A request was never acknowledged: retryCounts=${JSON.stringify(this.retryCounts)}`,
    );
  }

  /** Repeats a call of the session's user until it is acknowledged. */
  sendCall<Response>(
    { idToken }: TestSession,
    send: (call: CallFunction) => Promise<Response>,
  ): Promise<Response> {
    return this.sendUntilAcknowledged(functionsUrl =>
      send(createCallFunction(functionsUrl, idToken)),
    );
  }

  private countRetry(cause: string): void {
    this.retryCounts[cause] = (this.retryCounts[cause] ?? 0) + 1;
  }
}
