import { MINUTE_MS } from '../../domain/time/duration';
import { schedules } from '../../functions/src/areas';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { setTimeout as delay } from 'node:timers/promises';

/** Runs each scheduled handler now, then at the minutes it runs in production. */
export function startSchedules(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): void {
  for (const [name, schedule] of Object.entries(schedules)) {
    const intervalMs = schedule.intervalMinutes * MINUTE_MS;
    const runUntilAborted = async () => {
      while (!signal.aborted) {
        await schedule
          .run(dependencies)
          .catch((error: unknown) =>
            dependencies.logger.error(`Schedule failed: name=${name}`, error),
          );
        await delay(intervalMs - (Date.now() % intervalMs));
      }
    };
    void runUntilAborted();
  }
}
