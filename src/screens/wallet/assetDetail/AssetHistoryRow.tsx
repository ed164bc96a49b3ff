import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatAmount,
  formatSignedAmount,
} from '../../../../domain/format/amounts';
import type { AssetHistoryItem } from '../../../../domain/portfolio/types';
import { getBaseSymbol } from '../../../../domain/reference/marketId';
import { AppText } from '../../../components/AppText';
import { IconDisc } from '../../../components/IconDisc';
import { Column } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { size } from '../../../theme/tokens';
import { SplitRow } from '../components/SplitRow';
import { useAmountMask } from '../hooks/useAmountMask';

const EVENT_ICONS = {
  buy: { name: 'swap-horizontal', color: 'priceUp', background: 'priceUpTint' },
  sell: {
    name: 'swap-horizontal',
    color: 'priceDown',
    background: 'priceDownTint',
  },
  deposit: { name: 'arrow-down' },
  withdrawal: { name: 'arrow-up' },
  dust_forfeit: { name: 'broom' },
} as const;

interface AssetHistoryRowProps {
  symbol: string;
  item: AssetHistoryItem;
}

export function AssetHistoryRow({ symbol, item }: AssetHistoryRowProps) {
  const { event } = item;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maskAmount } = useAmountMask();
  const { formatEventTime } = useTimeFormat();
  const trade = 'orderId' in event ? event : undefined;

  function openRecord() {
    if ('orderId' in event) {
      navigation.navigate('OrderReceipt', { orderId: event.orderId });
    } else if ('transferId' in event) {
      navigation.navigate('TransferDetail', { transferId: event.transferId });
    }
  }

  return (
    <Touchable
      disabled={event.type === 'dust_forfeit'}
      onPress={openRecord}
      style={styles.row}
    >
      <IconDisc size={36} {...EVENT_ICONS[event.type]} />
      <Column fill gap={2}>
        <SplitRow>
          <AppText weight={600}>
            {t(`wallet.asset.events.${event.type}`, {
              symbol: trade ? getBaseSymbol(trade.marketId) : symbol,
            })}
          </AppText>
          <AppText weight={600}>
            {maskAmount(`${formatSignedAmount(item.change)} ${symbol}`)}
          </AppText>
        </SplitRow>
        <SplitRow>
          <AppText size={13} color="textMuted">
            {formatEventTime(item.createdAt)}
          </AppText>
          <AppText size={13} color="textMuted">
            {t('wallet.asset.balanceAfter', {
              amount: maskAmount(formatAmount(item.totalAfter)),
            })}
          </AppText>
        </SplitRow>
        {trade && (
          <AppText size={13} color="textMuted">
            {t('wallet.asset.tradeTerms', {
              qty: maskAmount(formatAmount(trade.qty)),
              price: trade.price,
            })}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
});
