import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useServices } from '../../hooks/useServices';
import { useUserId } from '../../hooks/useSession';
import { translateError } from '../../i18n/translateError';
import type { DeviceSetting } from '../../stores/deviceSettingsStore';

const VISITOR_FAVOURITES_SETTING: DeviceSetting<string[]> = {
  key: 'visitorFavouriteMarketIds',
  defaultValue: [],
};

/**
 * A visitor's favourites stay on the device. An account starts from those,
 * and keeps its own in `preferences` from the first change.
 */
export function useFavouriteMarkets() {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const userId = useUserId();
  const isOffline = useIsOffline();
  const preferences = useLiveDocument('preferences', userId);
  const [visitorMarketIds, setVisitorMarketIds] = useDeviceSetting(
    VISITOR_FAVOURITES_SETTING,
  );
  const favouriteMarketIds =
    preferences.data?.favouriteMarketIds ?? visitorMarketIds;

  function reportFailure(message: string) {
    showToast({ tone: 'error', title: t('markets.favouriteFailed'), message });
  }

  function toggleFavourite(marketId: string) {
    const nextMarketIds = favouriteMarketIds.includes(marketId)
      ? favouriteMarketIds.filter(id => id !== marketId)
      : [...favouriteMarketIds, marketId];
    haptics.playFeedback('selection');
    if (userId === undefined) {
      setVisitorMarketIds(nextMarketIds);
    } else if (isOffline || preferences.data === undefined) {
      // Writing a list that is not current would drop another device's changes.
      reportFailure(t('common.errors.no_response'));
    } else {
      database
        .mergeDocument('preferences', {
          id: userId,
          userId,
          favouriteMarketIds: nextMarketIds,
        })
        .catch(error => reportFailure(translateError(t, error)));
    }
  }

  return { favouriteMarketIds, toggleFavourite };
}
