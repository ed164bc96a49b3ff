/** @jest-environment <rootDir>/tests/support/jest/TimeZoneEnvironment.js */
import { INITIAL_HOLIDAYS } from '../../../domain/support/initialHolidays';
import {
  CENTRE_HOURS,
  SUPPORT_HOURS,
  getOpeningStatus,
  type OpeningHours,
} from '../../../domain/support/openingHours';
import { createI18n } from '../../i18n/createI18n';
import { formatNextOpening } from './openingText';

declare function setDeviceTimeZone(name: string): void;

const { t } = createI18n('en', Date);

/** Returns "open", or the next opening as the screen shows it. */
function describeStatus(hours: OpeningHours, kstTime: string): string {
  const now = Date.parse(`${kstTime}+09:00`);
  const status = getOpeningStatus(hours, INITIAL_HOLIDAYS.dates, now);
  return status.isOpen ? 'open' : formatNextOpening(t, status);
}

describe.each([
  ['Asia/Seoul', 9],
  ['America/Los_Angeles', 16],
  ['Europe/London', 0],
])('with the device in %s', (timeZone, expectedLocalHour) => {
  beforeAll(() => setDeviceTimeZone(timeZone));

  it('runs in that time zone', () => {
    expect(new Date('2027-01-08T00:00Z').getHours()).toBe(expectedLocalHour);
  });

  it.each([
    ['just before 09:00', '2027-01-07T08:59:59.999', 'Thu 7 Jan, 09:00'],
    ['at 09:00', '2027-01-07T09:00', 'open'],
    ['just before 18:00', '2027-01-07T17:59:59.999', 'open'],
    ['at 18:00', '2027-01-07T18:00', 'Fri 8 Jan, 09:00'],
    ['on Friday at 18:00', '2027-01-08T18:00', 'Mon 11 Jan, 09:00'],
    ['on Saturday', '2027-01-09T11:00', 'Mon 11 Jan, 09:00'],
    ['on Sunday', '2027-01-10T17:30', 'Mon 11 Jan, 09:00'],
    ['on Monday at 09:00', '2027-01-11T09:00', 'open'],
    ['on a holiday', '2027-03-01T09:00', 'Tue 2 Mar, 09:00'],
    ['after a holiday', '2027-03-02T09:00', 'open'],
    ['before Seollal', '2027-02-05T18:00', 'Wed 10 Feb, 09:00'],
    ['as US clocks change', '2027-03-14T02:30', 'Mon 15 Mar, 09:00'],
    ['as UK clocks change', '2027-03-28T01:30', 'Mon 29 Mar, 09:00'],
    ['at 18:00 in summer', '2027-07-01T18:00', 'Fri 2 Jul, 09:00'],
    ['at the end of the year', '2027-12-31T18:00', 'Mon 3 Jan, 09:00'],
  ])('support %s (%s KST): %s', (_, kstTime, expectedStatus) => {
    expect(describeStatus(SUPPORT_HOURS, kstTime)).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-07T09:59:59.999', 'Thu 7 Jan, 10:00'],
    ['2027-01-07T10:00', 'open'],
    ['2027-01-07T16:59:59.999', 'open'],
    ['2027-01-07T17:00', 'Fri 8 Jan, 10:00'],
  ])('the offline centre at %s KST: %s', (kstTime, expectedStatus) => {
    expect(describeStatus(CENTRE_HOURS, kstTime)).toBe(expectedStatus);
  });
});
