import { splitIntoChunks } from './splitIntoChunks';

it('puts the remainder in a shorter last chunk', () => {
  expect(splitIntoChunks([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

it('returns no chunk for no items', () => {
  expect(splitIntoChunks([], 2)).toEqual([]);
});
