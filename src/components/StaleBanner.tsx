import { useTranslation } from 'react-i18next';
import { useMarketData } from '../hooks/useMarketData';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { Notice } from './Notice';

/** Says since when prices are stale. Renders nothing while they are live. */
export function StaleBanner() {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeFormat();
  const isStale = useMarketData(state => state.feedState === 'stale');
  const staleSince = useMarketData(state =>
    isStale ? state.lastUpdateAt : undefined,
  );
  if (!isStale) {
    return null;
  }
  return (
    <Notice
      icon="wifi-off"
      title={
        staleSince === undefined
          ? t('common.noConnection')
          : t('common.staleSince', { time: formatClockTime(staleSince) })
      }
      message={t('common.reconnecting')}
    />
  );
}
