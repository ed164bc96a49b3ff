import { useTranslation } from 'react-i18next';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import type { Holding } from '../../../../domain/portfolio/valuation';
import { KRW, type Asset } from '../../../../domain/reference/types';
import { CoinIcon } from '../../../components/CoinIcon';
import { OptionSheet } from '../../../components/OptionSheet';
import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { useMarketData } from '../../../hooks/useMarketData';
import { useAmountMask } from '../hooks/useAmountMask';

interface AssetPickerSheetProps {
  isOpen: boolean;
  title: string;
  /** Listed first, with their available amounts. */
  holdings?: readonly Holding[];
  isCoinOnly?: boolean;
  onChange: (symbol: string) => void;
  onClose: () => void;
}

export function AssetPickerSheet({
  holdings = [],
  isCoinOnly,
  ...sheetProps
}: AssetPickerSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { maskAmount } = useAmountMask();
  const assets = useMarketData(state => state.assets);
  const symbols = new Set([
    KRW,
    ...holdings.map(holding => holding.symbol),
    ...Object.keys(assets),
  ]);

  function toOption(asset: Asset) {
    const { symbol } = asset;
    const holding = holdings.find(candidate => candidate.symbol === symbol);
    return {
      value: symbol,
      label: getLocalName(asset, language),
      description: holding
        ? t('wallet.availableAmount', {
            amount: maskAmount(formatAssetAmount(holding.available, symbol)),
          })
        : symbol,
      leading: <CoinIcon symbol={symbol} />,
      keywords: [symbol, asset.name, asset.koreanName, ...asset.aliases],
    };
  }

  return (
    <OptionSheet
      {...sheetProps}
      searchPlaceholder={t('wallet.searchAssets')}
      options={[...symbols]
        .filter(symbol => !isCoinOnly || symbol !== KRW)
        .flatMap(symbol => assets[symbol] ?? [])
        .map(toOption)}
    />
  );
}
