import { writeFileSync } from 'node:fs';
import { deriveIndexConfig } from './deriveIndexConfig';
import { loadAllQuerySamples } from './loadQuerySamples';

async function main() {
  const config = deriveIndexConfig(await loadAllQuerySamples());
  writeFileSync('firestore.indexes.json', JSON.stringify(config));
}

void main();
