import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getAssetSearchNames,
  searchMarkets,
} from '../../../../domain/search/marketList';
import { toKstDate } from '../../../../domain/time/kst';
import type { OrderHistoryFilter } from '../../../../domain/trading/queries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { CoinIcon } from '../../../components/CoinIcon';
import { DateField } from '../../../components/DateField';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Layout';
import { SelectField } from '../../../components/SelectField';
import { SheetBody } from '../../../components/SheetPanel';
import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { useMarketData } from '../../../hooks/useMarketData';
import { useServices } from '../../../hooks/useServices';
import { PERIODS, findPeriod, getPeriodRange } from './orderFilter';

const ALL_MARKETS = 'all';

function useMarketOptions() {
  const { t } = useTranslation();
  const language = useLanguage();
  const markets = useMarketData(state => state.markets);
  const assets = useMarketData(state => state.assets);
  return [
    {
      value: ALL_MARKETS,
      label: t('orders.allMarkets'),
      leading: <IconDisc name="view-grid-outline" size={28} />,
    },
    ...searchMarkets(Object.values(markets), assets, '').map(
      ({ id, asset }) => ({
        value: id,
        label: `${getLocalName(asset, language)} (${asset.symbol})`,
        leading: <CoinIcon symbol={asset.symbol} size={28} />,
        keywords: getAssetSearchNames(asset),
      }),
    ),
  ];
}

interface OrderFilterFormProps {
  initialFilter: OrderHistoryFilter;
  /** Open orders are never filtered by date: an old one would be overlooked. */
  hasDateRange: boolean;
  onApply: (filter: OrderHistoryFilter) => void;
}

export function OrderFilterForm({
  initialFilter,
  hasDateRange,
  onApply,
}: OrderFilterFormProps) {
  const { t } = useTranslation();
  const now = useServices().clock.now();
  const marketOptions = useMarketOptions();
  const [filter, setFilter] = useState(initialFilter);
  const updateFilter = (changes: OrderHistoryFilter) =>
    setFilter({ ...filter, ...changes });

  return (
    <SheetBody
      footer={
        <Row gap={8}>
          <Button
            fill
            variant="secondary"
            label={t('orders.filter.reset')}
            onPress={() => onApply({})}
          />
          <Button
            fill
            label={t('orders.filter.apply')}
            onPress={() => onApply(filter)}
          />
        </Row>
      }
    >
      <SelectField
        label={t('orders.filter.market')}
        options={marketOptions}
        value={filter.marketId ?? ALL_MARKETS}
        searchPlaceholder={t('markets.searchPlaceholder')}
        onChange={value =>
          updateFilter({ marketId: value === ALL_MARKETS ? undefined : value })
        }
      />
      {hasDateRange && (
        <>
          <AppText size={13} weight={600} color="textMuted">
            {t('orders.filter.period')}
          </AppText>
          <Row gap={4}>
            {PERIODS.map(period => (
              <ChoiceChip
                key={period}
                fill
                label={t(`orders.filter.periods.${period}`)}
                isSelected={period === findPeriod(filter, now)}
                onPress={() => updateFilter(getPeriodRange(period, now))}
              />
            ))}
          </Row>
          <DateField
            label={t('orders.filter.from')}
            value={filter.fromDate}
            maximumDate={filter.toDate ?? toKstDate(now)}
            onChange={fromDate => updateFilter({ fromDate })}
          />
          <DateField
            label={t('orders.filter.to')}
            value={filter.toDate}
            minimumDate={filter.fromDate}
            maximumDate={toKstDate(now)}
            onChange={toDate => updateFilter({ toDate })}
          />
        </>
      )}
    </SheetBody>
  );
}
