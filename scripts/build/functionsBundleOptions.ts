import type { BuildOptions } from 'esbuild';
import functionsPackage from '../../functions/package.json';

/**
 * A deploy uploads functions/ alone, so the bundle holds domain/ and its
 * libraries. Only the dependencies of functions/package.json stay external.
 */
export function getFunctionsBundleOptions(
  entryFile: string,
  outputFile: string,
): BuildOptions {
  return {
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    // Function names come from the contract, so an entry assigns module.exports.
    logOverride: { 'commonjs-variable-in-esm': 'silent' },
  };
}
