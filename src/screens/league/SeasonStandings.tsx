import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryOwnLeagueEntry } from '../../../domain/league/queries';
import { LEADERBOARD_SIZE } from '../../../domain/league/ranking';
import {
  getNextRefreshTime,
  getSeasonState,
} from '../../../domain/league/seasons';
import type { LeagueSeason } from '../../../domain/league/types';
import type { EpochMs } from '../../../domain/time/duration';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { LoadErrorNotice } from '../../components/LoadErrorNotice';
import { BlocksSkeleton } from '../../components/Skeleton';
import { isLoading } from '../../hooks/loadable';
import { useLiveDocument, useUserQuery } from '../../hooks/useLiveData';
import { useUserId } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { PAGE_MARGIN } from '../../theme/tokens';
import { EntryNotice } from './EntryNotice';
import { EntrySummary } from './EntrySummary';
import { JoinAction } from './JoinAction';
import { RankRow } from './RankRow';
import { SeasonCard } from './SeasonCard';

interface SeasonStandingsProps {
  season: LeagueSeason;
  now: EpochMs;
}

/** A season's card and its top 100, with the user's own row pinned below. */
export function SeasonStandings({ season, now }: SeasonStandingsProps) {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeFormat();
  const leaderboard = useLiveDocument('leaderboards', season.id);
  const ownEntries = useUserQuery(userId =>
    queryOwnLeagueEntry(userId, season.id),
  );
  const entry = ownEntries.data?.[0];
  const isEntryLoading = useUserId() !== undefined && isLoading(ownEntries);
  const state = getSeasonState(season, now);
  const rows = (leaderboard.data === null ? [] : leaderboard.data?.rows)?.map(
    row => ({
      ...row,
      id: String(row.rank),
    }),
  );

  function formatRefreshStatus(): string {
    if (state !== 'ended') {
      return t('league.nextUpdate', {
        time: formatClockTime(getNextRefreshTime(now)),
      });
    }
    return t(
      season.state === 'ended' ? 'league.finalRanks' : 'league.finalising',
    );
  }

  const header = (
    <Column gap={16} style={styles.header}>
      {rows && <LoadErrorNotice loadables={[leaderboard, ownEntries]} />}
      <SeasonCard season={season} now={now}>
        {isEntryLoading && <BlocksSkeleton height={58} />}
        {entry && (
          <EntrySummary
            entry={entry}
            rankedCount={leaderboard.data?.rankedCount}
            isFinal={season.state === 'ended'}
          />
        )}
        {!entry && !isEntryLoading && (
          <AppText color="textMuted">{t(`league.invitation.${state}`)}</AppText>
        )}
        {state === 'active' && (
          <JoinAction
            season={season}
            isJoinable={ownEntries.data?.length === 0}
          />
        )}
      </SeasonCard>
      {entry && <EntryNotice entry={entry} />}
      {state !== 'upcoming' && (
        <Row gap={8} justify="space-between">
          <AppText role="heading" size={16} weight={600}>
            {t('league.top', { size: LEADERBOARD_SIZE })}
          </AppText>
          <AppText size={13} color="textMuted">
            {formatRefreshStatus()}
          </AppText>
        </Row>
      )}
    </Column>
  );

  return (
    <>
      <LoadableList
        loadable={{ ...leaderboard, data: rows }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <RankRow
            row={item}
            isOwn={
              entry !== undefined && item.displayAlias === entry.displayAlias
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="podium"
            title={t(`league.noRanks.${state}.title`)}
            message={t(`league.noRanks.${state}.message`)}
          />
        }
      />
      {entry && entry.reviewState !== 'disqualified' && (
        <View style={styles.pinnedRow}>
          <RankRow row={entry} isOwn />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  pinnedRow: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
});
