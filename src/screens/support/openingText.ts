import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import {
  getWeekday,
  type OpeningHours,
  type OpeningStatus,
} from '../../../domain/support/openingHours';
import { HOUR_MS } from '../../../domain/time/duration';
import { getKstDayStart, toKstDate } from '../../../domain/time/kst';

const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** "Weekdays 09:00–18:00" */
export function formatOpeningHours(t: TFunction, hours: OpeningHours): string {
  return t('support.hours.weekdays', {
    openTime: formatHour(hours.openHour),
    closeTime: formatHour(hours.closeHour),
  });
}

/** "Mon 11 Jan, 09:00", in KST whatever the device's time zone. */
export function formatNextOpening(
  t: TFunction,
  { opensAt }: OpeningStatus,
): string {
  const date = toKstDate(opensAt);
  return t('support.hours.nextOpening', {
    weekday: t(`support.hours.weekdayNames.${getWeekday(date)}`),
    date: format(parseISO(date), t('common.time.monthDayPattern')),
    time: formatHour((opensAt - getKstDayStart(date)) / HOUR_MS),
  });
}
