import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { formatNextOpening } from './openingText';
import { useOpeningStatuses } from './useOpeningStatuses';

/** Says when support will read an enquiry, while it is closed. */
export function ReplyTimeNotice() {
  const { t } = useTranslation();
  const status = useOpeningStatuses().data?.support;
  if (!status || status.isOpen) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="clock-outline"
      message={t('support.hours.closedNotice', {
        opening: formatNextOpening(t, status),
      })}
    />
  );
}
