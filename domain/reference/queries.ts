import type { QuerySpec } from '../core/query';

export function queryAssets(): QuerySpec<'assets'> {
  return { collection: 'assets' };
}

export function queryMarkets(): QuerySpec<'markets'> {
  return { collection: 'markets' };
}
