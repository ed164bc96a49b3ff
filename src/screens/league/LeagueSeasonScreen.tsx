import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../domain/time/duration';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { LoadableSeason } from './LoadableSeason';
import { RulesButton } from './RulesButton';

export function LeagueSeasonScreen({ route }: ScreenProps<'LeagueSeason'>) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const season = useLiveDocument('leagueSeasons', route.params.seasonId);
  return (
    <Screen
      header={
        <StackHeader
          title={t('common.tabs.League')}
          actions={<RulesButton />}
        />
      }
    >
      <LoadableSeason season={season} now={now} />
    </Screen>
  );
}
