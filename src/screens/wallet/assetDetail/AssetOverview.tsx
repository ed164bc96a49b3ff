import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatAssetAmount,
  formatAveragePrice,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import {
  valueHolding,
  type Holding,
} from '../../../../domain/portfolio/valuation';
import { getMarketId } from '../../../../domain/reference/marketId';
import { KRW } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { InsetPanel } from '../../../components/Card';
import { CoinIcon } from '../../../components/CoinIcon';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import { useLastPrice } from '../../../hooks/useMarketData';
import { HeadlineAmount } from '../components/HeadlineAmount';
import { PnlText } from '../components/PnlText';
import { RoundAction } from '../components/RoundAction';
import { useAmountMask } from '../hooks/useAmountMask';

export function AssetOverview({ holding }: { holding: Holding }) {
  const { symbol, available, locked, avgCostKrw } = holding;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maskAmount } = useAmountMask();
  const lastPrice = useLastPrice(getMarketId(symbol));
  const { qty, valueKrw, unrealised } = valueHolding(holding, lastPrice);
  const isCoin = symbol !== KRW;
  return (
    <Column gap={16}>
      <Column align="center" gap={8}>
        <CoinIcon symbol={symbol} size={48} />
        <Column align="center" gap={2}>
          <HeadlineAmount amount={formatAmount(qty)} symbol={symbol} />
          {isCoin && (
            <AppText size={16} color="textMuted">
              {valueKrw === undefined
                ? t('wallet.noPrice')
                : maskAmount(formatKrwAmount(valueKrw))}
            </AppText>
          )}
          {unrealised && <PnlText pnl={unrealised} />}
        </Column>
      </Column>
      <Row align="flex-start" justify="center">
        <RoundAction
          icon="arrow-down"
          label={t('wallet.actions.deposit')}
          onPress={() => navigation.navigate('DepositInstructions', { symbol })}
        />
        <RoundAction
          icon="arrow-up"
          label={t('wallet.actions.withdraw')}
          onPress={() => navigation.navigate('WithdrawalForm', { symbol })}
        />
        {isCoin && (
          <RoundAction
            icon="swap-horizontal"
            label={t('wallet.actions.trade')}
            onPress={() =>
              navigation.navigate('MarketDetail', {
                marketId: getMarketId(symbol),
              })
            }
          />
        )}
      </Row>
      <InsetPanel>
        <KeyValueRow
          label={t('wallet.asset.available')}
          value={maskAmount(formatAssetAmount(available, symbol))}
        />
        <KeyValueRow
          label={t('wallet.asset.locked')}
          value={maskAmount(formatAssetAmount(locked, symbol))}
        />
        {avgCostKrw !== undefined && (
          <KeyValueRow
            label={t('wallet.asset.averageCost')}
            value={maskAmount(`${formatAveragePrice(avgCostKrw)} ${KRW}`)}
          />
        )}
        {lastPrice !== undefined && (
          <KeyValueRow
            label={t('wallet.asset.lastPrice')}
            value={formatKrwAmount(lastPrice)}
          />
        )}
      </InsetPanel>
    </Column>
  );
}
