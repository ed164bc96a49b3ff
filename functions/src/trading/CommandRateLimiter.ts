import { RefusalError } from '../../../domain/core/RefusalError';
import { MINUTE_MS, type EpochMs } from '../../../domain/time/duration';
import { MAX_COMMANDS_PER_MINUTE } from '../../../domain/trading/limits';

/** A sliding window in memory, so that a refused call opens no transaction. */
export class CommandRateLimiter {
  /** One time for each command. Ordered by each user's latest command. */
  private readonly timesByUser = new Map<string, EpochMs[]>();

  /** Refuses, and records nothing, if the commands would exceed the limit. */
  recordCommands(userId: string, commandCount: number, now: EpochMs): void {
    const windowStart = now - MINUTE_MS;
    const times = [
      ...(this.timesByUser.get(userId) ?? []).filter(
        time => time > windowStart,
      ),
      ...Array<EpochMs>(commandCount).fill(now),
    ];
    const lastExcessTime = times.at(-MAX_COMMANDS_PER_MINUTE - 1);
    if (lastExcessTime !== undefined) {
      throw new RefusalError('order_rate_limit', {
        limit: MAX_COMMANDS_PER_MINUTE,
        retryAt: lastExcessTime + MINUTE_MS,
      });
    }
    this.timesByUser.delete(userId);
    this.timesByUser.set(userId, times);
    this.evictIdleUsers(windowStart);
  }

  private evictIdleUsers(windowStart: EpochMs): void {
    for (const [userId, times] of this.timesByUser) {
      if (times.some(time => time > windowStart)) {
        return;
      }
      this.timesByUser.delete(userId);
    }
  }
}
