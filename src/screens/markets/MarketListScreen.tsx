import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MARKET_SORTS,
  type MarketListing,
  type MarketSort,
} from '../../../domain/search/marketList';
import { AppText } from '../../components/AppText';
import { CoinMark } from '../../components/CoinMark';
import { TabHeader } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { OptionSheet } from '../../components/OptionSheet';
import { PillSwitch } from '../../components/PillSwitch';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { RowsSkeleton } from '../../components/Skeleton';
import { StaleBanner } from '../../components/StaleBanner';
import { TextButton } from '../../components/TextButton';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import type { DeviceSetting } from '../../stores/deviceSettingsStore';
import { PAGE_MARGIN } from '../../theme/tokens';
import { InboxButton } from '../notifications/InboxButton';
import { MarketListEmptyState } from './list/MarketListEmptyState';
import { MarketRow } from './list/MarketRow';
import {
  MARKET_FILTERS,
  useMarketListings,
  type MarketFilter,
} from './list/useMarketListings';

const MARKET_SORT_SETTING: DeviceSetting<MarketSort> = {
  key: 'marketSort',
  defaultValue: 'turnover',
};

function renderMarket({ item }: { item: MarketListing }) {
  return <MarketRow market={item.market} asset={item.asset} />;
}

export function MarketListScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MarketFilter>('all');
  const [sort, setSort] = useDeviceSetting(MARKET_SORT_SETTING);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const listings = useMarketListings(query, filter, sort);

  function showAllMarkets() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Markets')}
          leading={<CoinMark size={28} />}
          actions={<InboxButton />}
        />
      }
    >
      <Column gap={12} style={styles.controls}>
        {listings.data && <StaleBanner />}
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('markets.searchPlaceholder')}
        />
        <Column>
          <PillSwitch
            options={MARKET_FILTERS.map(value => ({
              value,
              label: t(`markets.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          <Row justify="space-between">
            <TextButton
              size={13}
              label={t(`markets.sorts.${sort}`)}
              accessibilityLabel={`${t('markets.sortBy')}, ${t(`markets.sorts.${sort}`)}`}
              trailingIcon="menu-down"
              onPress={() => setIsSortOpen(true)}
            />
            <AppText size={13} color="textMuted">
              {t('markets.priceColumn')}
            </AppText>
          </Row>
        </Column>
      </Column>
      <LoadableList
        loadable={listings}
        renderItem={renderMarket}
        skeleton={<RowsSkeleton rowCount={8} />}
        emptyState={
          <MarketListEmptyState
            query={query}
            filter={filter}
            onShowAll={showAllMarkets}
          />
        }
      />
      <OptionSheet
        isOpen={isSortOpen}
        title={t('markets.sortBy')}
        options={MARKET_SORTS.map(value => ({
          value,
          label: t(`markets.sorts.${value}`),
        }))}
        value={sort}
        onChange={setSort}
        onClose={() => setIsSortOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2 },
});
