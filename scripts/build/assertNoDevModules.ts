import path from 'node:path';

const DEV_DIRECTORIES = ['dev', 'tests', 'benchmarks'];

/** `modulePaths` are a bundler's inputs: absolute, or relative to the project. */
export function assertNoDevModules(
  artefactName: string,
  modulePaths: string[],
): void {
  if (modulePaths.length === 0) {
    throw new Error(`${artefactName} cannot be checked: modulePaths is empty`);
  }
  const devModulePaths = modulePaths
    .map(modulePath => path.relative('.', modulePath))
    .filter(modulePath =>
      DEV_DIRECTORIES.some(directory =>
        modulePath.startsWith(directory + path.sep),
      ),
    );
  if (devModulePaths.length > 0) {
    throw new Error(
      `${artefactName} contains development code: ${devModulePaths.join(', ')}`,
    );
  }
}
