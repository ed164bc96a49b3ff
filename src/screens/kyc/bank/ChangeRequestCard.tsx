import { useTranslation } from 'react-i18next';
import type { BankAccountChange } from '../../../../domain/kyc/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Row } from '../../../components/Layout';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { RejectionReason } from '../RejectionReason';
import { ReviewStateChip } from '../ReviewStateChip';
import { BankAccountRows } from './BankAccountRows';

/** Renders nothing for a change that was approved or cancelled. */
export function ChangeRequestCard({ change }: { change: BankAccountChange }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  if (change.state !== 'pending' && change.state !== 'rejected') {
    return null;
  }
  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" size={16} weight={600}>
          {t('kyc.bank.changeRequest')}
        </AppText>
        <ReviewStateChip state={change.state} />
      </Row>
      <BankAccountRows {...change.newAccount} />
      <KeyValueRow
        label={t('kyc.status.submitted')}
        value={formatEventTime(change.submittedAt)}
      />
      <RejectionReason request={change} />
    </Card>
  );
}
