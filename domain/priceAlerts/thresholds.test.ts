import { crossThresholds, isAlertCovered } from './thresholds';

const THRESHOLDS = {
  id: 'btc_krw',
  above: '110',
  below: '90',
  crossingCount: 3,
};

describe('crossThresholds', () => {
  it('finds no crossing strictly between the thresholds', () => {
    expect(
      crossThresholds(THRESHOLDS, { high: '109', low: '91' }),
    ).toBeUndefined();
  });

  it('moves a reached upper threshold just past the high', () => {
    expect(crossThresholds(THRESHOLDS, { high: '115', low: '100' })).toEqual({
      id: 'btc_krw',
      above: '115.00000001',
      below: '90',
      crossingCount: 4,
    });
  });

  it('counts a low equal to the lower threshold as a crossing', () => {
    expect(crossThresholds(THRESHOLDS, { high: '100', low: '90' })?.below).toBe(
      '89.99999999',
    );
  });
});

describe('isAlertCovered', () => {
  it.each([
    ['above', '120', true],
    ['above', '110', true],
    ['above', '105', false],
    ['below', '80', true],
    ['below', '95', false],
  ] as const)('for an alert %s %s is %s', (direction, price, expected) => {
    expect(isAlertCovered(THRESHOLDS, { direction, price })).toBe(expected);
  });
});
