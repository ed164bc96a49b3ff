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
import { CoinIcon } from '../../../components/CoinIcon';
import { DateRangeFields } from '../../../components/DateRangeFields';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Layout';
import { SelectField } from '../../../components/SelectField';
import { SheetBody } from '../../../components/SheetPanel';
import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { useMarketData } from '../../../hooks/useMarketData';
import { useServices } from '../../../hooks/useServices';
import { PERIODS, getPeriodRange } from './orderFilter';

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
  const today = toKstDate(useServices().clock.now());
  const marketOptions = useMarketOptions();
  const presets = PERIODS.map(period => ({
    label: t(`orders.filter.periods.${period}`),
    range: getPeriodRange(period, today),
  }));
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
          <DateRangeFields
            presets={presets}
            range={filter}
            today={today}
            onChange={updateFilter}
          />
        </>
      )}
    </SheetBody>
  );
}
