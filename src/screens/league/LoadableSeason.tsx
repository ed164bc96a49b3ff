import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeagueSeason } from '../../../domain/league/types';
import type { EpochMs } from '../../../domain/time/duration';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { LoadableContent } from '../../components/LoadableContent';
import { BlocksSkeleton, RowsSkeleton } from '../../components/Skeleton';
import type { Loadable } from '../../hooks/loadable';
import { PAGE_MARGIN } from '../../theme/tokens';
import { SeasonStandings } from './SeasonStandings';

interface LoadableSeasonProps {
  /** The data is null if there is no season. */
  season: Loadable<LeagueSeason | null>;
  now: EpochMs;
}

export function LoadableSeason({ season, now }: LoadableSeasonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skeleton = (
    <Column gap={16} style={styles.skeleton}>
      <BlocksSkeleton height={150} />
      <RowsSkeleton rowCount={3} />
    </Column>
  );

  return (
    <LoadableContent loadable={season} skeleton={skeleton}>
      {loadedSeason =>
        loadedSeason ? (
          <SeasonStandings season={loadedSeason} now={now} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            title={t('league.noSeason.title')}
            message={t('league.noSeason.message')}
            action={{
              label: t('league.readRules'),
              onPress: () => navigation.navigate('LeagueRules'),
            }}
          />
        )
      }
    </LoadableContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: PAGE_MARGIN },
});
