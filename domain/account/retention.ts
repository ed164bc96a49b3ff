import type { EpochMs } from '../time/duration';

/** How long a closed account's records stay in the archive. */
export const RETENTION_YEARS = { trade: 15, identity: 5 };

export type RecordCategory = keyof typeof RETENTION_YEARS;

export function calculateRetentionEnd(
  category: RecordCategory,
  closedAt: EpochMs,
): EpochMs {
  const date = new Date(closedAt);
  return date.setUTCFullYear(date.getUTCFullYear() + RETENTION_YEARS[category]);
}
