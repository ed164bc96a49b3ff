import { assertLockedByRoot } from './writeFunctionsLockfile';

const ROOT_LOCKFILE = {
  packages: {
    '': {},
    'functions/node_modules/express': { integrity: 'sha512-a' },
  },
};

const createLockfile = (integrity: string) => ({
  packages: { '': {}, 'node_modules/express': { integrity } },
});

it('accepts a package that the root locks under another path', () => {
  expect(() =>
    assertLockedByRoot(createLockfile('sha512-a'), ROOT_LOCKFILE),
  ).not.toThrow();
});

it('refuses and names a package that differs from the root lockfile', () => {
  expect(() =>
    assertLockedByRoot(createLockfile('sha512-b'), ROOT_LOCKFILE),
  ).toThrow('packagePaths=node_modules/express');
});
