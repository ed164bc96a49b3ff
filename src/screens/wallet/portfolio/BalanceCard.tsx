import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../../../domain/format/amounts';
import {
  valuePortfolio,
  type Holding,
} from '../../../../domain/portfolio/valuation';
import { KRW } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Column } from '../../../components/Layout';
import { PAGE_MARGIN } from '../../../theme/tokens';
import { HeadlineAmount } from '../components/HeadlineAmount';
import { PnlText } from '../components/PnlText';
import { SplitRow } from '../components/SplitRow';
import { ValueChart } from '../components/ValueChart';
import { useLastPrices } from '../hooks/useLastPrices';
import { useRealisedPnl } from '../hooks/useRealisedPnl';
import { useValuePoints } from '../hooks/useValuePoints';

const CHART_HEIGHT = 68;

/** Longer gains and losses need a smaller font to share one line. */
const MAX_REGULAR_PNL_LENGTH = 8;

export function BalanceCard({ holdings }: { holdings: readonly Holding[] }) {
  const { t } = useTranslation();
  const { totalValueKrw, unrealised, unpricedSymbols } = valuePortfolio(
    holdings,
    useLastPrices(holdings),
  );
  const { data: points } = useValuePoints('month', totalValueKrw);
  // The last point is the live value.
  const isHistoryEmpty = points?.length === 1;
  const { data: realised } = useRealisedPnl('all');
  const pnlSize = unrealised.pnlKrw.length > MAX_REGULAR_PNL_LENGTH ? 13 : 16;
  return (
    <HeroCard>
      <Column gap={2}>
        <AppText color="textMuted">{t('wallet.totalValue')}</AppText>
        <HeadlineAmount amount={formatAmount(totalValueKrw)} symbol={KRW} />
        {unpricedSymbols.length > 0 && (
          <AppText size={12} color="warning">
            {t('wallet.excludesUnpriced', {
              symbols: unpricedSymbols.join(', '),
            })}
          </AppText>
        )}
      </Column>
      {holdings.length > 0 && (
        <>
          <View style={[styles.chart, isHistoryEmpty && styles.emptyChart]}>
            {points && !isHistoryEmpty && (
              <ValueChart points={points} height={CHART_HEIGHT} />
            )}
          </View>
          <SplitRow>
            <Column style={styles.unrealised}>
              <AppText size={12} color="textMuted">
                {t('wallet.unrealised')}
              </AppText>
              <PnlText pnl={unrealised} hasUnit={false} size={pnlSize} />
            </Column>
            <>
              <AppText size={12} color="textMuted">
                {t('wallet.realised')}
              </AppText>
              {realised ? (
                <PnlText
                  pnl={{ pnlKrw: realised.totalKrw }}
                  hasUnit={false}
                  size={pnlSize}
                />
              ) : (
                <AppText size={pnlSize} color="textMuted">
                  –
                </AppText>
              )}
            </>
          </SplitRow>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT,
    marginHorizontal: -PAGE_MARGIN,
    marginVertical: 4,
  },
  emptyChart: { height: 8 },
  unrealised: { flexShrink: 1 },
});
