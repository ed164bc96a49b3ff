import { RefusalError } from '../../../domain/core/RefusalError';
import { MAX_HOLIDAY_COUNT } from '../../../domain/support/schemas';
import { SUPPORT_DOCUMENT_ID } from '../../../domain/support/types';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { recordStaffAction } from '../staff/auditLog';

export const setHoliday: CallHandler<'setHoliday'> = (
  { date, isHoliday },
  context,
) =>
  runTransaction(context, async scope => {
    const stored = await readDocument(scope, 'holidays', SUPPORT_DOCUMENT_ID);
    const otherDates = (stored?.dates ?? []).filter(other => other !== date);
    const dates = isHoliday ? [...otherDates, date].sort() : otherDates;
    if (dates.length > MAX_HOLIDAY_COUNT) {
      throw new RefusalError('holiday_limit');
    }

    const holidays = { id: SUPPORT_DOCUMENT_ID, dates };
    setDocument(scope, 'holidays', holidays);
    recordStaffAction(scope, context.caller, {
      category: 'support',
      summary: `${isHoliday ? 'Added' : 'Removed'} the holiday on ${date}`,
    });
    return holidays;
  });
