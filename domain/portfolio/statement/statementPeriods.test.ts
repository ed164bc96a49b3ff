import { getPresetPeriod } from './statementPeriods';

it.each([
  ['thisMonth', '2028-03-01', '2028-03-15'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-15'],
  ['lastYear', '2027-01-01', '2027-12-31'],
] as const)('%s runs from %s to %s', (preset, fromDate, toDate) => {
  expect(getPresetPeriod(preset, '2028-03-15')).toEqual({ fromDate, toDate });
});
