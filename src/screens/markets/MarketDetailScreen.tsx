import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusalError } from '../../../domain/core/RefusalError';
import { getBaseSymbol } from '../../../domain/reference/marketId';
import { KRW } from '../../../domain/reference/types';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ErrorState } from '../../components/ErrorState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StaleBanner } from '../../components/StaleBanner';
import { getLocalName, useLanguage } from '../../hooks/useLanguage';
import { useAsset, useMarket, useMarketData } from '../../hooks/useMarketData';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { OrderTicketSheet } from '../orders/ticket/OrderTicketSheet';
import type { TicketRequest } from '../orders/ticket/ticketRequest';
import { PriceAlertSheet } from '../priceAlerts/PriceAlertSheet';
import { MarketDetailContent } from './detail/MarketDetailContent';
import { useFavouriteMarkets } from './useFavouriteMarkets';

function FavouriteButton({ marketId }: { marketId: string }) {
  const { t } = useTranslation();
  const { favouriteMarketIds, toggleFavourite } = useFavouriteMarkets();
  const isFavourite = favouriteMarketIds.includes(marketId);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'accent' : 'text'}
      label={t(
        isFavourite ? 'markets.removeFavourite' : 'markets.addFavourite',
      )}
      onPress={() => toggleFavourite(marketId)}
    />
  );
}

export function MarketDetailScreen({ route }: ScreenProps<'MarketDetail'>) {
  const { marketId } = route.params;
  const { t } = useTranslation();
  const { marketData } = useStores();
  const language = useLanguage();
  const symbol = getBaseSymbol(marketId);
  const market = useMarket(marketId);
  const asset = useAsset(symbol);
  const isLive = useMarketData(state => state.feedState === 'live');
  const [ticketRequest, setTicketRequest] = useState<TicketRequest>();
  const [isAlertOpen, setIsAlertOpen] = useState(false);

  if (!market || !asset) {
    return (
      <Screen header={<StackHeader title={symbol} />}>
        <ErrorState
          error={new RefusalError(isLive ? 'not_found' : 'no_response')}
          onRetry={marketData.reconnect}
        />
      </Screen>
    );
  }

  const isHalted = market.status === 'halted';
  return (
    <Screen
      header={
        <StackHeader
          title={getLocalName(asset, language)}
          subtitle={`${symbol}/${KRW}`}
          actions={
            <>
              <IconButton
                icon="bell-plus-outline"
                label={t('markets.addAlert')}
                onPress={() => setIsAlertOpen(true)}
              />
              <FavouriteButton marketId={marketId} />
            </>
          }
        />
      }
      hasFooterDivider
      footer={
        <>
          {isHalted ? (
            <Notice
              icon="pause-circle-outline"
              message={t('markets.haltedNotice')}
            />
          ) : (
            <StaleBanner />
          )}
          <Row gap={12}>
            {(['buy', 'sell'] as const).map(side => (
              <Button
                key={side}
                fill
                variant={side}
                label={t(`orders.sides.${side}`)}
                disabled={!isLive || isHalted}
                onPress={() => setTicketRequest({ marketId, side })}
              />
            ))}
          </Row>
        </>
      }
    >
      <MarketDetailContent
        key={marketId}
        market={market}
        onOpenTicket={setTicketRequest}
      />
      <OrderTicketSheet
        request={ticketRequest}
        onClose={() => setTicketRequest(undefined)}
      />
      <PriceAlertSheet
        market={market}
        isOpen={isAlertOpen}
        onClose={() => setIsAlertOpen(false)}
      />
    </Screen>
  );
}
