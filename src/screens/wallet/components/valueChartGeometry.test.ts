import { findNearestIndex, plotValuePoints } from './valueChartGeometry';

it('places points by their time, with the highest value at the top', () => {
  const points = [
    { ts: 1000, valueKrw: '100' },
    { ts: 2000, valueKrw: '300' },
    { ts: 5000, valueKrw: '200' },
  ];

  expect(plotValuePoints(points, 200, 112)).toEqual([
    { x: 0, y: 106 },
    { x: 50, y: 6 },
    { x: 200, y: 56 },
  ]);
});

it('centres a single point at the right edge', () => {
  expect(plotValuePoints([{ ts: 1, valueKrw: '5' }], 200, 100)).toEqual([
    { x: 200, y: 50 },
  ]);
});

it('draws an empty wallet along the bottom', () => {
  expect(plotValuePoints([{ ts: 1, valueKrw: '0' }], 200, 100)).toEqual([
    { x: 200, y: 94 },
  ]);
});

it('finds the position nearest to a touch', () => {
  expect(findNearestIndex([{ x: 0 }, { x: 50 }, { x: 200 }], 110)).toBe(1);
});
