import { DAY_MS, HOUR_MS } from '../time/duration';
import {
  addValuePoint,
  createEmptyHistory,
  selectValuePoints,
} from './valueHistory';

const KST_MIDNIGHT = Date.parse('2027-01-01T00:00:00+09:00');

/** Each point's value is its index. */
function createHistory(pointCount: number, intervalMs = HOUR_MS) {
  return Array.from({ length: pointCount }, (_, index) => ({
    ts: KST_MIDNIGHT + index * intervalMs,
    valueKrw: String(index),
  })).reduce(addValuePoint, createEmptyHistory('user1'));
}

describe('addValuePoint', () => {
  it('ignores a second point in the same hour', () => {
    const history = createHistory(1);

    expect(
      addValuePoint(history, { ts: KST_MIDNIGHT + 60_000, valueKrw: '9' }),
    ).toEqual(history);
  });

  it('ignores a point older than the newest one', () => {
    const history = createHistory(1);

    expect(
      addValuePoint(history, { ts: KST_MIDNIGHT - HOUR_MS, valueKrw: '9' }),
    ).toEqual(history);
  });

  it('keeps the last point of each KST day', () => {
    const { daily } = createHistory(26);

    expect(daily.map(point => point.valueKrw)).toEqual(['23', '25']);
  });

  it('keeps hourly points for 7 days', () => {
    expect(createHistory(200).hourly).toHaveLength(169);
  });

  it('keeps daily points for 365 days', () => {
    expect(createHistory(400, DAY_MS).daily).toHaveLength(366);
  });
});

describe('selectValuePoints', () => {
  it('gives a day its hourly points', () => {
    const now = KST_MIDNIGHT + 10 * DAY_MS;

    expect(selectValuePoints(createHistory(240), 'day', now)).toHaveLength(24);
  });

  it('gives a month its daily points', () => {
    const now = KST_MIDNIGHT + 10 * DAY_MS;

    expect(selectValuePoints(createHistory(240), 'month', now)).toHaveLength(
      10,
    );
  });

  it('gives a new account hourly points in any range', () => {
    const now = KST_MIDNIGHT + 5 * HOUR_MS;

    expect(selectValuePoints(createHistory(5), 'year', now)).toHaveLength(5);
  });
});
