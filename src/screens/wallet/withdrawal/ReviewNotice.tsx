import { useTranslation } from 'react-i18next';
import type { ReviewReason } from '../../../../domain/transfers/types';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { describeReviewReasons } from '../transfers/transferText';

/** On a short screen it is bare text, so that it fits above the keypad. */
export function ReviewNotice({
  reasons,
}: {
  reasons: readonly ReviewReason[];
}) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const isReviewed = reasons.length > 0;
  const tone = isReviewed ? 'warning' : 'success';
  const title = t(
    isReviewed
      ? 'transfers.withdrawal.reviewTitle'
      : 'transfers.withdrawal.noReview',
  );
  const message = describeReviewReasons(t, reasons);
  return isCompact ? (
    <AppText
      size={13}
      weight={500}
      color={tone}
      align="center"
    >{`${title} ${message}`}</AppText>
  ) : (
    <Notice
      tone={tone}
      icon={isReviewed ? 'shield-search' : undefined}
      title={title}
      message={message}
    />
  );
}
