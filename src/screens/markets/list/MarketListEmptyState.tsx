import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { RequireSignIn } from '../../../components/RequireSignIn';
import type { MarketFilter } from './useMarketListings';

interface MarketListEmptyStateProps {
  query: string;
  filter: MarketFilter;
  onShowAll: () => void;
}

export function MarketListEmptyState({
  query,
  filter,
  onShowAll,
}: MarketListEmptyStateProps) {
  const { t } = useTranslation();
  const action = { label: t('markets.showAll'), onPress: onShowAll };
  if (query !== '' || filter === 'all') {
    return (
      <EmptyState
        icon="magnify"
        title={t('markets.noResultsTitle')}
        message={t('markets.noResultsMessage')}
        action={action}
      />
    );
  }
  if (filter === 'favourites') {
    return (
      <EmptyState
        icon="star-outline"
        title={t('markets.noFavouritesTitle')}
        message={t('markets.noFavouritesMessage')}
        action={action}
      />
    );
  }
  return (
    <RequireSignIn
      icon="wallet-outline"
      message={t('markets.noHoldingsMessage')}
    >
      {() => (
        <EmptyState
          icon="wallet-outline"
          title={t('markets.noHoldingsTitle')}
          message={t('markets.noHoldingsMessage')}
          action={action}
        />
      )}
    </RequireSignIn>
  );
}
