import type { ErrorMessages } from '../../errors/types';

export const COMMUNITY_ERROR_MESSAGES = {
  season_dates_reversed: 'The last day cannot be before the first.',
  season_date_passed: 'A season cannot be made to start or end in the past.',
  season_overlap:
    'A season must start after the previous one and end before the next.',
  season_number_skipped:
    'Seasons are numbered without gaps, so only the last can be added or deleted.',
  season_already_started:
    'This season has started, so only its last day can change.',
  season_already_ended: 'This season has ended and cannot be changed.',
  league_entry_not_flagged: 'Only a topped-up entry can be reviewed.',
  enquiry_reply_required: 'Write a reply.',
  enquiry_reply_too_long: 'Use at most 5,000 characters.',
  holiday_limit: 'The list holds 500 dates. Remove past ones first.',
  support_email_invalid: 'Enter an address such as support@example.com.',
  support_phone_invalid: 'Use digits, with spaces or hyphens between them.',
  support_contact_too_long: 'Use at most 200 characters.',
} satisfies ErrorMessages;
