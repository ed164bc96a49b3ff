import type { User } from '../auth/types';
import { DAY_MS, type EpochMs } from '../time/duration';

/** Returns when the user can switch plans again, unless they can now. */
export function findCooldownEnd(
  { feePlanChangedAt }: Pick<User, 'feePlanChangedAt'>,
  now: EpochMs,
): EpochMs | undefined {
  if (feePlanChangedAt === undefined) {
    return undefined;
  }
  const cooldownEnd = feePlanChangedAt + DAY_MS;
  return now < cooldownEnd ? cooldownEnd : undefined;
}
