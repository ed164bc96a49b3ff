import { ChartCandlestick } from 'lucide-react';
import { Page } from '../../../components/Page';
import { QueryContent } from '../../../components/QueryContent';
import { DataTable } from '../../../components/tables/DataTable';
import { Tabs } from '../../../components/Tabs';
import { useStaffQuery } from '../../../hooks/useStaffQuery';
import { useUrlChoice } from '../../../hooks/useUrlChoice';
import { sortWonFirst } from '../sortWonFirst';
import { ASSET_COLUMNS } from './assetColumns';
import { MARKET_COLUMNS } from './marketColumns';

const VIEW_CHOICES = [
  { value: 'markets', label: 'Markets' },
  { value: 'assets', label: 'Assets' },
] as const;

const EMPTY_STATE = {
  Icon: ChartCandlestick,
  title: 'Nothing is listed',
  message: 'Install the reference data first.',
};

export function ListingPage() {
  const view = useUrlChoice('view', VIEW_CHOICES);
  const query = useStaffQuery('getListings', {});
  return (
    <Page
      title="Markets and assets"
      description="Changes reach every customer at once. Open orders and pending transfers keep their terms."
    >
      <Tabs label="Listing" {...view} />
      <QueryContent query={query}>
        {({ markets, assets }) =>
          view.value === 'markets' ? (
            <DataTable
              label="Markets"
              items={markets}
              columns={MARKET_COLUMNS}
              emptyState={EMPTY_STATE}
            />
          ) : (
            <DataTable
              label="Assets"
              items={sortWonFirst(assets)}
              columns={ASSET_COLUMNS}
              emptyState={EMPTY_STATE}
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
