import { HEARTBEAT_DOCUMENT_ID } from '../../../domain/core/contract';
import { SECOND_MS } from '../../../domain/time/duration';
import { calculateRetryDelayMs } from '../../services/calculateRetryDelayMs';
import type { Unsubscribe } from '../../services/databaseService';
import type { AppServices } from '../../services/types';
import type { MarketDataState } from './marketDataState';

const HEARTBEAT_DELAY_MS = 5 * SECOND_MS;
const STALE_TIMEOUT_MS = 10 * SECOND_MS;

const COLLECTIONS = ['assets', 'markets', 'feePlans', 'tickers'] as const;

type FeedServices = Pick<AppServices, 'database' | 'clock'>;
type PublishState = (state: Partial<MarketDataState>) => void;

/** Listens to public market data, detects silence and reconnects. */
export class MarketFeed {
  private readonly services: FeedServices;
  private readonly publishState: PublishState;
  private unsubscribes: Unsubscribe[] = [];
  private timers: ReturnType<typeof setTimeout>[] = [];
  private retryCount = 0;
  /** True while every listener is open and has reported. */
  private isLive = false;

  constructor(services: FeedServices, publishState: PublishState) {
    this.services = services;
    this.publishState = publishState;
  }

  start(): void {
    this.subscribe();
    this.retryCount = 0;
    this.startTimer(STALE_TIMEOUT_MS, () => this.markStale());
  }

  stop(): void {
    this.isLive = false;
    this.clearTimers();
    this.unsubscribes.forEach(unsubscribe => unsubscribe());
    this.unsubscribes = [];
  }

  markStale(): void {
    this.stop();
    this.publishState({ feedState: 'stale' });
    this.scheduleRetry();
  }

  private subscribe(): void {
    this.stop();
    const pendingCollections = new Set(COLLECTIONS);
    this.unsubscribes = COLLECTIONS.map(collection =>
      this.services.database.watchQuery(
        { collection },
        {
          onData: documents => {
            this.publishState({
              [collection]: Object.fromEntries(
                documents.map(document => [document.id, document]),
              ),
            });
            pendingCollections.delete(collection);
            this.isLive = pendingCollections.size === 0;
            this.recordUpdate();
          },
          onError: () => this.markStale(),
        },
      ),
    );
  }

  private recordUpdate(): void {
    if (!this.isLive) {
      return;
    }
    this.publishState({
      feedState: 'live',
      lastUpdateAt: this.services.clock.now(),
    });
    this.retryCount = 0;
    this.clearTimers();
    this.startTimer(HEARTBEAT_DELAY_MS, () => this.readHeartbeat());
    this.startTimer(STALE_TIMEOUT_MS, () => this.markStale());
  }

  /** A quiet market sends no snapshot, so a server read shows that it is live. */
  private readHeartbeat(): void {
    this.services.database
      .readDocument('heartbeat', HEARTBEAT_DOCUMENT_ID)
      .then(
        () => this.recordUpdate(),
        // The stale timer handles a failed read.
        () => undefined,
      );
  }

  private scheduleRetry(): void {
    this.startTimer(calculateRetryDelayMs(this.retryCount), () => {
      this.retryCount += 1;
      void this.services.database.reconnect();
      this.subscribe();
      this.scheduleRetry();
    });
  }

  private startTimer(delayMs: number, callback: () => void): void {
    this.timers.push(setTimeout(callback, delayMs));
  }

  private clearTimers(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers = [];
  }
}
