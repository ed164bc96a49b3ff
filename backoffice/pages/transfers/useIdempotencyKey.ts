import { useState } from 'react';

/** One key while a form is mounted, so that submitting again is a retry. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  return idempotencyKey;
}
