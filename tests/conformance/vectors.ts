import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

function getVectorsDirectory(): string {
  const directory = process.env.VECTORS_DIRECTORY;
  if (!directory) {
    throw new Error('VECTORS_DIRECTORY must name a directory of vector files');
  }
  return directory;
}

/** Returns the matching file names, and throws if there is none. */
export function listVectorFiles(pattern: RegExp): string[] {
  const directory = getVectorsDirectory();
  const fileNames = readdirSync(directory).filter(name => pattern.test(name));
  if (fileNames.length === 0) {
    throw new Error(
      `No vector file matches: pattern=${pattern}, directory=${directory}`,
    );
  }
  return fileNames;
}

export function readVectorFile(fileName: string): string {
  return readFileSync(path.join(getVectorsDirectory(), fileName), 'utf8');
}
