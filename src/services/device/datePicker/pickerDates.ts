import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '../../../../domain/time/kst';
import type {
  DatePickerDialogProps,
  DatePickerResult,
} from '../datePickerTypes';

/** Noon stays on its day if JavaScript and the system disagree on an offset. */
function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

/** The native picker works with instants in the device's time zone. */
export function toPickerDates({
  initialDate,
  minimumDate,
  maximumDate,
}: Pick<DatePickerDialogProps, 'initialDate' | 'minimumDate' | 'maximumDate'>) {
  return {
    value: toLocalNoon(initialDate),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

export function toPickedResult(value: Date): DatePickerResult {
  return { status: 'picked', date: lightFormat(value, 'yyyy-MM-dd') };
}
