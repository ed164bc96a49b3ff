import type { Clock, EpochMs } from '../../domain/time/duration';

/** Runs at the speed of the system clock, from a time that a test can move. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): EpochMs {
    return Date.now() + this.offsetMs;
  }

  setTime(time: EpochMs): void {
    this.offsetMs = time - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
