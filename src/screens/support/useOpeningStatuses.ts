import {
  CENTRE_HOURS,
  SUPPORT_HOURS,
  getOpeningStatus,
  type OpeningStatus,
} from '../../../domain/support/openingHours';
import { SUPPORT_DOCUMENT_ID } from '../../../domain/support/types';
import { SECOND_MS } from '../../../domain/time/duration';
import type { Loadable } from '../../hooks/loadable';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';

type OpeningStatuses = Record<'support' | 'centre', OpeningStatus>;

/** Follows the device's clock. Has no data until the holidays are loaded. */
export function useOpeningStatuses(): Loadable<OpeningStatuses> {
  const now = useNow(SECOND_MS);
  const holidays = useLiveDocument('holidays', SUPPORT_DOCUMENT_ID);
  const dates = holidays.data === null ? [] : holidays.data?.dates;
  return {
    ...holidays,
    data: dates && {
      support: getOpeningStatus(SUPPORT_HOURS, dates, now),
      centre: getOpeningStatus(CENTRE_HOURS, dates, now),
    },
  };
}
