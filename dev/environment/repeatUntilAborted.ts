import { setTimeout as delay } from 'node:timers/promises';

interface RepeatOptions {
  delayMs: number;
  signal: AbortSignal;
  /** Not called for a step that fails after `signal` aborts. */
  onError: (error: unknown) => void;
}

export async function repeatUntilAborted(
  runStep: (stepIndex: number) => Promise<void>,
  { delayMs, signal, onError }: RepeatOptions,
): Promise<void> {
  for (let stepIndex = 0; !signal.aborted; stepIndex++) {
    await runStep(stepIndex).catch((error: unknown) => {
      if (!signal.aborted) {
        onError(error);
      }
    });
    await delay(delayMs);
  }
}
