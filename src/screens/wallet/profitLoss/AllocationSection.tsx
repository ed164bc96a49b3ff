import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import { addAmounts } from '../../../../domain/money/decimal';
import { calculateAllocation } from '../../../../domain/portfolio/allocation';
import {
  valuePortfolio,
  type Holding,
} from '../../../../domain/portfolio/valuation';
import { AppText } from '../../../components/AppText';
import { Card, InsetPanel } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import type { ColorName } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';
import { PnlText } from '../components/PnlText';
import { Section } from '../components/Section';
import { SplitRow } from '../components/SplitRow';
import { useAmountMask } from '../hooks/useAmountMask';
import { useLastPrices } from '../hooks/useLastPrices';
import { DonutChart } from './DonutChart';

/** One more slice follows these, in grey. */
const SLICE_COLORS: ColorName[] = ['accent', 'text', 'teal', 'violet'];

export function AllocationSection({
  holdings,
}: {
  holdings: readonly Holding[];
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { maskAmount } = useAmountMask();
  const lastPrices = useLastPrices(holdings);
  const { unrealised } = valuePortfolio(holdings, lastPrices);
  const slices = calculateAllocation(
    holdings,
    lastPrices,
    SLICE_COLORS.length + 1,
  ).map((slice, index) => ({
    ...slice,
    color: SLICE_COLORS[index] ?? 'disabled',
  }));
  if (slices.length === 0) {
    return null;
  }
  return (
    <Section title={t('wallet.profitLoss.allocation')}>
      <Card gap={16}>
        <Row gap={24}>
          <DonutChart
            segments={slices.map(slice => ({
              color: colors[slice.color],
              share: Number(slice.sharePct) / 100,
            }))}
          />
          <Column fill gap={4}>
            {slices.map(({ symbol, sharePct, color }) => (
              <Row key={color} gap={8}>
                <Icon name="circle" size={10} color={color} />
                <Column fill>
                  <KeyValueRow
                    label={symbol ?? t('wallet.profitLoss.otherAssets')}
                    value={`${formatAmount(sharePct, 1)}%`}
                  />
                </Column>
              </Row>
            ))}
          </Column>
        </Row>
        <InsetPanel>
          <KeyValueRow
            label={t('wallet.profitLoss.coinCost')}
            value={maskAmount(formatKrwAmount(unrealised.costKrw))}
          />
          <KeyValueRow
            label={t('wallet.profitLoss.coinValue')}
            value={maskAmount(
              formatKrwAmount(
                addAmounts(unrealised.costKrw, unrealised.pnlKrw),
              ),
            )}
          />
          <SplitRow>
            <AppText color="textMuted">{t('wallet.unrealised')}</AppText>
            <PnlText pnl={unrealised} align="right" />
          </SplitRow>
        </InsetPanel>
      </Card>
    </Section>
  );
}
