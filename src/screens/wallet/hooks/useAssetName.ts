import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { useAsset } from '../../../hooks/useMarketData';

/** Gives the symbol until the asset has loaded. */
export function useAssetName(symbol: string): string {
  const asset = useAsset(symbol);
  const language = useLanguage();
  return asset ? getLocalName(asset, language) : symbol;
}
