import type { AlertCondition } from './types';

/** Equal for conditions of one subject, so that it has one alert and e-mail. */
export function getAlertId(condition: AlertCondition): string {
  switch (condition.type) {
    case 'balance_mismatch':
      return `${condition.type}_${condition.symbol}`;
    case 'mfa_lockouts':
      return `${condition.type}_${condition.userId}`;
    case 'report_conflict':
    case 'return_failed':
      return `${condition.type}_${condition.recordId}`;
    case 'cold_storage_low':
    case 'address_pool_low':
      return condition.type;
  }
}
