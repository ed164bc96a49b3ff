import { build } from 'esbuild';
import path from 'node:path';
import functionsPackage from '../../functions/package.json';
import type { Artefact } from './artefact';
import { getFunctionsBundleOptions } from './functionsBundleOptions';
import { writeFunctionsLockfile } from './writeFunctionsLockfile';

export async function buildFunctions(
  packageDirectory = 'functions',
): Promise<Artefact> {
  const outputPath = path.join(packageDirectory, functionsPackage.main);
  const { metafile } = await build({
    ...getFunctionsBundleOptions('functions/src/index.ts', outputPath),
    metafile: true,
  });
  writeFunctionsLockfile(packageDirectory);
  return { outputPath, modulePaths: Object.keys(metafile.inputs) };
}
