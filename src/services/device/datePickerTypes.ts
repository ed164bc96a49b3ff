import type { Language } from '../../../domain/reference/types';
import type { CalendarDate } from '../../../domain/time/kst';

export type DatePickerResult =
  { status: 'picked'; date: CalendarDate } | { status: 'cancelled' };

/** The dialog is open while it is mounted: unmount it in `onClose`. */
export interface DatePickerDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  language: Language;
  colorScheme: 'light' | 'dark';
  onClose(result: DatePickerResult): void;
}
