import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const FILE_PATTERNS = {
  addresses: /^addresses.*\.json$/,
  dayCandles: /^candles-.*-1d\.csv$/,
  destinationTags: /^xrp-destination-tags.*\.json$/,
  indicators: /^indicators.*\.json$/,
  minuteCandles: /^candles-.*-1m\.csv$/,
  orders: /^orders.*\.json$/,
  paymentUris: /^payment-uris.*\.json$/,
  totp: /^totp.*\.json$/,
};

function getVectorsDirectory(): string {
  const directory = process.env.VECTORS_DIRECTORY;
  if (!directory) {
    throw new Error('VECTORS_DIRECTORY must name a directory of vector files');
  }
  return directory;
}

function listDataFiles(): string[] {
  return readdirSync(getVectorsDirectory()).filter(name =>
    /\.(json|csv)$/.test(name),
  );
}

/** Returns the names of the files of one kind, and throws if there is none. */
export function listVectorFiles(kind: keyof typeof FILE_PATTERNS): string[] {
  const fileNames = listDataFiles().filter(name =>
    FILE_PATTERNS[kind].test(name),
  );
  if (fileNames.length === 0) {
    throw new Error(
      `No vector file exists: kind=${kind}, directory=${getVectorsDirectory()}`,
    );
  }
  return fileNames;
}

/** Returns the names of the JSON and CSV files that belong to no kind. */
export function listUnrecognizedFiles(): string[] {
  const patterns = Object.values(FILE_PATTERNS);
  return listDataFiles().filter(
    name => !patterns.some(pattern => pattern.test(name)),
  );
}

export function readVectorFile(fileName: string): string {
  return readFileSync(path.join(getVectorsDirectory(), fileName), 'utf8');
}
