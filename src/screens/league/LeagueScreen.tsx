import { useTranslation } from 'react-i18next';
import { queryRecentSeasons } from '../../../domain/league/queries';
import { findCurrentSeason } from '../../../domain/league/seasons';
import { MINUTE_MS } from '../../../domain/time/duration';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { LoadableSeason } from './LoadableSeason';
import { OtherSeasonsButton } from './OtherSeasonsButton';
import { RulesButton } from './RulesButton';

export function LeagueScreen() {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const seasons = useLiveQuery(queryRecentSeasons());
  const currentSeason =
    seasons.data && (findCurrentSeason(seasons.data, now) ?? null);
  const otherSeasons =
    seasons.data?.filter(season => season !== currentSeason) ?? [];

  const actions = (
    <>
      {otherSeasons.length > 0 && (
        <OtherSeasonsButton seasons={otherSeasons} now={now} />
      )}
      <RulesButton />
    </>
  );
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.League')} actions={actions} />}
    >
      <LoadableSeason season={{ ...seasons, data: currentSeason }} now={now} />
    </Screen>
  );
}
