import { createI18n } from './createI18n';
import { createTimeFormat } from './createTimeFormat';

// Times without an offset are in the time zone of the test run.
const clock = { now: () => Date.parse('2027-01-08T09:41:00') };
const english = createTimeFormat(createI18n('en', clock).t, clock);
const korean = createTimeFormat(createI18n('ko', clock).t, clock);

it.each([
  ['2027-01-08T00:00:00', 'Today 00:00', '오늘 00:00'],
  ['2027-01-07T23:59:00', 'Yesterday 23:59', '어제 23:59'],
  ['2027-01-03T08:00:00', '3 Jan 08:00', '1월 3일 08:00'],
  ['2026-12-31T08:00:00', '31 Dec 2026 08:00', '2026.12.31 08:00'],
])('formats an event at %s as %s or %s', (time, ...expectedTexts) => {
  const texts = [english, korean].map(format =>
    format.formatEventTime(Date.parse(time)),
  );

  expect(texts).toEqual(expectedTexts);
});

it('formats a deadline on the next day as tomorrow', () => {
  expect(english.formatDeadline(Date.parse('2027-01-09T07:41:00'))).toBe(
    'tomorrow at 07:41',
  );
});

it.each([
  ['2027-01-01', '2027-03-31', '1 Jan – 31 Mar'],
  ['2026-11-10', '2027-01-01', '10 Nov 2026 – 1 Jan 2027'],
])(
  'formats the range from %s to %s as %s',
  (firstDate, lastDate, expectedText) => {
    expect(english.formatDateRange(firstDate, lastDate)).toBe(expectedText);
  },
);
