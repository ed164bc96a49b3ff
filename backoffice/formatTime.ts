import { formatInTimeZone } from 'date-fns-tz';
import type { EpochMs } from '../domain/time/duration';

const TIME_ZONE = 'Asia/Seoul';

export function formatKstDate(time: EpochMs): string {
  return formatInTimeZone(time, TIME_ZONE, 'd MMM yyyy');
}

export function formatKstTime(time: EpochMs): string {
  return formatInTimeZone(time, TIME_ZONE, 'HH:mm');
}

export function formatKstDateTime(time: EpochMs): string {
  return `${formatKstDate(time)}, ${formatKstTime(time)}`;
}
