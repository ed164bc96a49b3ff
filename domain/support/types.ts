import type { EpochMs } from '../time/duration';
import type { CalendarDate } from '../time/kst';

export const ENQUIRY_CATEGORIES = [
  'account',
  'deposit',
  'withdrawal',
  'trading',
  'other',
] as const;
export type EnquiryCategory = (typeof ENQUIRY_CATEGORIES)[number];

export const ENQUIRY_STATES = ['open', 'answered', 'closed'] as const;
export type EnquiryState = (typeof ENQUIRY_STATES)[number];

export interface Enquiry {
  id: string;
  userId: string;
  category: EnquiryCategory;
  subject: string;
  body: string;
  attachmentRef?: string;
  state: EnquiryState;
  reply?: string;
  repliedAt?: EpochMs;
  createdAt: EpochMs;
  requestHash?: string;
}

/** The id of the one document in `holidays`, and in `supportContacts`. */
export const SUPPORT_DOCUMENT_ID = 'kr';

export interface Holidays {
  id: string;
  /** In ascending order. */
  dates: CalendarDate[];
}

export interface SupportContacts {
  id: string;
  /** For customers who cannot sign in. */
  email: string;
  phone?: string;
  centreAddress?: string;
  koreanCentreAddress?: string;
}
