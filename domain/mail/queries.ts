import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';

const MAX_MAIL_COUNT_PER_RUN = 200;

export function queryDueMail(now: EpochMs): QuerySpec<'mailOutbox'> {
  return {
    collection: 'mailOutbox',
    filters: [['nextAttemptAt', '<=', now]],
    orderBy: [['nextAttemptAt', 'asc']],
    limit: MAX_MAIL_COUNT_PER_RUN,
  };
}
