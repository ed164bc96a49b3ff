import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { useOpeningStatuses } from './useOpeningStatuses';

export function OpeningChip({ isOpen }: { isOpen: boolean }) {
  const { t } = useTranslation();
  return isOpen ? (
    <StatusChip tone="success" label={t('support.hours.open')} />
  ) : (
    <StatusChip label={t('support.hours.closed')} />
  );
}

/** "Open" or "Closed". Renders nothing until the holidays are loaded. */
export function SupportStatusChip() {
  const status = useOpeningStatuses().data?.support;
  return status ? <OpeningChip isOpen={status.isOpen} /> : null;
}
