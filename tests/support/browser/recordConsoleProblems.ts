import type { BrowserContext } from '@playwright/test';

/** What Chromium and Firestore log for a refused call or a cut network. */
const EXPECTED_CONSOLE_MESSAGES = [
  /^Failed to load resource/,
  /@firebase\/firestore/,
];

/** Returns a list that grows with each uncaught error, error and warning. */
export function recordConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', webError =>
    problems.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some(pattern =>
      pattern.test(message.text()),
    );
    if (['error', 'warning'].includes(message.type()) && !isExpected) {
      problems.push(message.text());
    }
  });
  return problems;
}
