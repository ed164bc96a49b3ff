import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value> | Value,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out waiting until ${description}: timeoutMs=${timeoutMs}`,
  );
}
