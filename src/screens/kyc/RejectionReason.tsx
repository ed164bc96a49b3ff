import { useTranslation } from 'react-i18next';
import type { KycSubmission } from '../../../domain/kyc/types';
import { AppText } from '../../components/AppText';
import { InsetPanel } from '../../components/Card';
import { Notice } from '../../components/Notice';

interface RejectionReasonProps {
  request: Pick<KycSubmission, 'rejectReason' | 'rejectNote'>;
}

/** Renders nothing for a request that was not rejected. */
export function RejectionReason({
  request: { rejectReason, rejectNote },
}: RejectionReasonProps) {
  const { t } = useTranslation();
  return (
    <>
      {rejectReason !== undefined && (
        <Notice tone="error" message={t(`kyc.rejection.${rejectReason}`)} />
      )}
      {rejectNote !== undefined && (
        <InsetPanel gap={2}>
          <AppText size={12} color="textMuted">
            {t('kyc.rejection.note')}
          </AppText>
          <AppText>{rejectNote}</AppText>
        </InsetPanel>
      )}
    </>
  );
}
