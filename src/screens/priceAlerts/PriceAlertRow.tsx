import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSignedPercent } from '../../../domain/format/amounts';
import { calculateChangePct } from '../../../domain/marketData/ticker';
import type { PriceAlert } from '../../../domain/priceAlerts/types';
import { getBaseSymbol } from '../../../domain/reference/marketId';
import { AppText } from '../../components/AppText';
import { CoinIcon } from '../../components/CoinIcon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useLastPrice } from '../../hooks/useMarketData';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { size } from '../../theme/tokens';
import { DeleteAlertButton } from './DeleteAlertButton';

const DIRECTION_BADGES = {
  above: { name: 'arrow-up-bold', background: 'buyButton' },
  below: { name: 'arrow-down-bold', background: 'sellButton' },
} as const;

function useAlertStatus({ marketId, price, firedAt }: PriceAlert): string {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const lastPrice = useLastPrice(marketId);
  if (firedAt !== undefined) {
    return formatEventTime(firedAt);
  }
  return lastPrice === undefined
    ? t('priceAlerts.noLastPrice')
    : t('priceAlerts.distance', {
        percent: formatSignedPercent(calculateChangePct(lastPrice, price)),
      });
}

export function PriceAlertRow({ alert }: { alert: PriceAlert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { marketId, direction, price } = alert;
  const symbol = getBaseSymbol(marketId);
  const conditionText = t(`priceAlerts.conditions.${direction}`, { price });
  const statusText = useAlertStatus(alert);
  const description = `${symbol} ${conditionText}`;
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={`${description}, ${statusText}`}
        onPress={() => navigation.navigate('MarketDetail', { marketId })}
        style={styles.summary}
      >
        <Column>
          <CoinIcon symbol={symbol} />
          <Column style={styles.badge}>
            <IconDisc
              {...DIRECTION_BADGES[direction]}
              size={20}
              color="onFill"
            />
          </Column>
        </Column>
        <Column fill gap={2}>
          <AppText
            size={16}
            weight={600}
            color={alert.state === 'active' ? 'text' : 'textMuted'}
          >
            {conditionText}
          </AppText>
          <AppText
            size={13}
            color="textMuted"
          >{`${symbol} · ${statusText}`}</AppText>
        </Column>
      </Touchable>
      {/* The list recycles rows; the key keeps a pending deletion with its alert. */}
      <DeleteAlertButton
        key={alert.id}
        alertId={alert.id}
        description={description}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -10 },
  summary: {
    flex: 1,
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 8,
  },
  badge: { position: 'absolute', right: -6, bottom: -4 },
});
