import {
  GitCompareArrows,
  KeyRound,
  QrCode,
  Scale,
  Undo2,
  Vault,
} from 'lucide-react';
import { Link } from 'react-router';
import { describeAlert } from '../../../../domain/monitoring/describeAlert';
import type {
  Alert,
  AlertCondition,
} from '../../../../domain/monitoring/types';
import { MutedText } from '../../../components/TextValues';
import styles from './AlertSummary.module.css';

const APPEARANCES = {
  balance_mismatch: { Icon: Scale, tone: 'error' },
  report_conflict: { Icon: GitCompareArrows, tone: 'error' },
  cold_storage_low: { Icon: Vault, tone: 'warning' },
  address_pool_low: { Icon: QrCode, tone: 'warning' },
  mfa_lockouts: { Icon: KeyRound, tone: 'warning' },
  return_failed: { Icon: Undo2, tone: 'warning' },
};

function getRelatedPage(condition: AlertCondition) {
  switch (condition.type) {
    case 'balance_mismatch':
      return { label: 'Open assets', path: '/listings?view=assets' };
    case 'cold_storage_low':
      return { label: 'Open custody', path: '/custody' };
    case 'address_pool_low':
      return { label: 'Open addresses', path: '/deposit-addresses' };
    case 'mfa_lockouts':
      return { label: 'Open customer', path: `/customers/${condition.userId}` };
    case 'return_failed':
      return {
        label: 'Open returns',
        path: '/unmatched-deposits?view=returns',
      };
    case 'report_conflict':
      return undefined;
  }
}

export function AlertSummary({
  alert: { condition, state },
}: {
  alert: Alert;
}) {
  const { title, details, nextStep } = describeAlert(condition);
  const { Icon, tone } = APPEARANCES[condition.type];
  const relatedPage = getRelatedPage(condition);
  const isOpen = state === 'open';
  return (
    <div className={styles.summary}>
      <span className={styles.icon} data-tone={isOpen ? tone : 'neutral'}>
        <Icon size={18} />
      </span>
      <div>
        <strong>{title}</strong>
        {details.map(detail => (
          <p key={detail}>{detail}</p>
        ))}
        {isOpen && (
          <MutedText>
            {nextStep}{' '}
            {relatedPage && (
              <Link to={relatedPage.path}>{relatedPage.label}</Link>
            )}
          </MutedText>
        )}
      </div>
    </div>
  );
}
