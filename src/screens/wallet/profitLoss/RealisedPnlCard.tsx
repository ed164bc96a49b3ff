import { useTranslation } from 'react-i18next';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { RealisedPnl } from '../../../../domain/portfolio/realisedPnl';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CoinIcon } from '../../../components/CoinIcon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { PnlText } from '../components/PnlText';
import { SplitRow } from '../components/SplitRow';
import { useAmountMask } from '../hooks/useAmountMask';
import { useAssetName } from '../hooks/useAssetName';

interface CoinPnlRowProps {
  symbol: string;
  pnlKrw: DecimalString;
  /** The size of gain or loss that fills the bar. */
  maxMagnitude: number;
}

function CoinPnlRow({ symbol, pnlKrw, maxMagnitude }: CoinPnlRowProps) {
  const { getChangeColor } = useAmountMask();
  const name = useAssetName(symbol);
  return (
    <Row gap={12}>
      <CoinIcon symbol={symbol} size={32} />
      <Column fill gap={4}>
        <SplitRow>
          <AppText weight={600}>{name}</AppText>
          <PnlText pnl={{ pnlKrw }} />
        </SplitRow>
        <ProgressBar
          label={name}
          progress={Math.abs(Number(pnlKrw)) / maxMagnitude}
          color={getChangeColor(pnlKrw)}
        />
      </Column>
    </Row>
  );
}

export function RealisedPnlCard({
  realisedPnl: { totalKrw, coins },
}: {
  realisedPnl: RealisedPnl;
}) {
  const { t } = useTranslation();
  const maxMagnitude = Math.max(
    ...coins.map(coin => Math.abs(Number(coin.pnlKrw))),
  );
  return (
    <Card gap={16}>
      <Column gap={2}>
        <PnlText pnl={{ pnlKrw: totalKrw }} size={24} weight={700} />
        <AppText size={13} color="textMuted">
          {t(
            coins.length > 0
              ? 'wallet.profitLoss.realisedNote'
              : 'wallet.profitLoss.nothingRealised',
          )}
        </AppText>
      </Column>
      {coins.map(coin => (
        <CoinPnlRow key={coin.symbol} {...coin} maxMagnitude={maxMagnitude} />
      ))}
    </Card>
  );
}
