import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import type { Artefact } from './artefact';

/** The executable that React Native's Gradle plugin runs. */
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Writes the minified release bundle, and beside it its Hermes bytecode. */
export function buildPhoneBundle(platform: 'ios' | 'android'): Artefact {
  const outputPath = `build/${platform}.jsbundle`;
  const sourceMapPath = `${outputPath}.map`;
  mkdirSync('build', { recursive: true });

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${outputPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=build/${platform}-assets`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=build/${platform}.hbc`,
    outputPath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return { outputPath, modulePaths: sourceMap.sources };
}
