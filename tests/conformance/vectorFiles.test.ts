import { listUnrecognizedFiles } from './vectorFiles';

it('has a suite for every file in the vectors directory', () => {
  expect(listUnrecognizedFiles()).toEqual([]);
});
