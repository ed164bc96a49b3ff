import { useTranslation } from 'react-i18next';
import { getSeasonDates, getSeasonState } from '../../../domain/league/seasons';
import type { LeagueSeason } from '../../../domain/league/types';
import { DAY_MS, type EpochMs } from '../../../domain/time/duration';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Returns a function that gives "1 Jan – 31 Mar · 82 days left". */
export function useSeasonText(now: EpochMs) {
  const { t } = useTranslation();
  const { formatDateRange } = useTimeFormat();

  function formatProgress(season: LeagueSeason): string {
    switch (getSeasonState(season, now)) {
      case 'upcoming':
        return t('league.startsIn', {
          count: Math.ceil((season.startsAt - now) / DAY_MS),
        });
      case 'active': {
        const count = Math.floor((season.endsAt - now) / DAY_MS);
        return count === 0
          ? t('league.lastDay')
          : t('league.daysLeft', { count });
      }
      case 'ended':
        return t('league.ended');
    }
  }

  return function formatSeasonPeriod(season: LeagueSeason): string {
    const { firstDate, lastDate } = getSeasonDates(season);
    return `${formatDateRange(firstDate, lastDate)} · ${formatProgress(season)}`;
  };
}
