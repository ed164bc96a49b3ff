import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatAmount,
  formatSignedPercent,
} from '../../../domain/format/amounts';
import type { LeaderboardRow } from '../../../domain/league/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { getChangeColor } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

const MEDAL_COLORS = ['accent', 'silver', 'bronze'] as const;

interface RankRowProps {
  /** Has no rank while it is pending. */
  row: Omit<LeaderboardRow, 'rank'> & { rank?: number };
  isOwn: boolean;
}

export function RankRow({ row, isOwn }: RankRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { rank, returnPct, isToppedUp } = row;
  const alias = row.displayAlias ?? t('league.closedAccount');
  const medalColor = rank === undefined ? undefined : MEDAL_COLORS[rank - 1];
  const label = [
    rank === undefined ? t('league.rankPending') : t('league.rank', { rank }),
    alias,
    isOwn && t('league.you'),
    isToppedUp && t('league.toppedUp'),
    formatSignedPercent(returnPct),
  ];

  return (
    <Row
      gap={12}
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View
        style={[
          styles.rank,
          medalColor && { backgroundColor: colors[medalColor] },
        ]}
      >
        {rank === undefined ? (
          <Icon name="timer-sand" size={18} />
        ) : (
          <AppText weight={700} color={medalColor ? 'onAccent' : 'text'}>
            {formatAmount(String(rank))}
          </AppText>
        )}
      </View>
      <Column fill>
        <Row gap={4} align="baseline">
          <AppText
            size={16}
            weight={isOwn ? 700 : 500}
            color={row.displayAlias ? 'text' : 'textMuted'}
            numberOfLines={1}
          >
            {alias}
          </AppText>
          {isOwn && (
            <AppText size={13} color="textMuted" style={styles.ownMark}>
              {t('league.you')}
            </AppText>
          )}
        </Row>
        {isToppedUp && (
          <Row gap={4}>
            <Icon name="cash-plus" size={14} color="warning" />
            <AppText size={12} weight={500} color="warning">
              {t('league.toppedUp')}
            </AppText>
          </Row>
        )}
      </Column>
      <AppText size={16} weight={600} color={getChangeColor(returnPct)}>
        {formatSignedPercent(returnPct)}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: radius.control,
  },
  ownRow: { backgroundColor: colors.warningTint },
  ownMark: { flexShrink: 0 },
  rank: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
