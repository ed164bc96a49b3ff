import { existsSync, readdirSync } from 'node:fs';
import type { CollectionName } from '../../../domain/contract';
import type { QuerySpec } from '../../../domain/core/query';

export type AnyQuerySpec = QuerySpec<CollectionName>;

export const QUERY_AREAS = readdirSync('domain').filter(area =>
  existsSync(`domain/${area}/queries.ts`),
);

/** Returns one sample for each shape of each query, by function name. */
export async function loadQuerySamples(
  area: string,
): Promise<Record<string, AnyQuerySpec[]>> {
  return (await import(`../querySamples/${area}`)).default;
}

export async function loadAllQuerySamples(): Promise<AnyQuerySpec[]> {
  const samplesByArea = await Promise.all(QUERY_AREAS.map(loadQuerySamples));
  return samplesByArea.flatMap(samples => Object.values(samples).flat());
}
