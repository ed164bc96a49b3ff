import path from 'node:path';
import { assertNoDevModules } from './assertNoDevModules';

it('accepts product code, and a library with a dev directory of its own', () => {
  const modulePaths = [
    'index.js',
    'src/services/device/share.ts',
    'node_modules/library/dev/index.js',
  ];

  expect(() => assertNoDevModules('ios', modulePaths)).not.toThrow();
});

it.each([
  'dev/fakes/FakeClock.ts',
  'tests/support/TestExchange.ts',
  'benchmarks/runBenchmarks.ts',
])('refuses and names %s', modulePath => {
  expect(() => assertNoDevModules('ios', ['index.js', modulePath])).toThrow(
    `ios contains development code: ${modulePath}`,
  );
});

it('refuses a dev module given by its absolute path', () => {
  const modulePaths = [path.resolve('dev/fakes/specimenPhotos.json')];

  expect(() => assertNoDevModules('android', modulePaths)).toThrow(
    'android contains development code: dev/fakes/specimenPhotos.json',
  );
});

it('refuses an empty module list', () => {
  expect(() => assertNoDevModules('ios', [])).toThrow('modulePaths is empty');
});
