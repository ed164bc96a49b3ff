import type { Asset } from '../../../../domain/reference/types';

/** The XRP Ledger calls its memo a destination tag. */
export function getMemoKind(asset: Pick<Asset, 'network'> | undefined) {
  return asset?.network === 'xrpl' ? 'tag' : 'memo';
}
