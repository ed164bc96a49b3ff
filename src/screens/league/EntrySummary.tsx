import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatAmount,
  formatSignedPercent,
} from '../../../domain/format/amounts';
import type { LeagueEntry } from '../../../domain/league/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { getChangeColor } from '../../theme/theme';
import { lineHeights } from '../../theme/tokens';
import { ReturnFiguresSheet } from './ReturnFiguresSheet';

interface EntrySummaryProps {
  entry: LeagueEntry;
  rankedCount: number | undefined;
  isFinal: boolean;
}

/** "+99.99%": a longer return needs a smaller size to fit a small phone. */
const MAX_LARGE_RETURN_LENGTH = 7;

function RankFigure({ entry, rankedCount = 0, isFinal }: EntrySummaryProps) {
  const { t } = useTranslation();
  const isDisqualified = entry.reviewState === 'disqualified';
  return (
    <Column>
      <AppText size={13} color="textMuted">
        {t(isFinal ? 'league.finalRank' : 'league.yourRank')}
      </AppText>
      {entry.rank === undefined ? (
        <AppText size={24} weight={700} style={styles.figure}>
          {t(isDisqualified ? 'league.unranked' : 'league.pending')}
        </AppText>
      ) : (
        <AppText size={32} weight={700}>
          {formatAmount(String(entry.rank))}
          {rankedCount >= entry.rank && (
            <AppText color="textMuted" style={styles.figure}>
              {t('league.rankSuffix', { rankedCount })}
            </AppText>
          )}
        </AppText>
      )}
    </Column>
  );
}

function ReturnFigure({ entry }: { entry: LeagueEntry }) {
  const { t } = useTranslation();
  const text = formatSignedPercent(entry.returnPct);
  const isLarge =
    entry.rank !== undefined && text.length <= MAX_LARGE_RETURN_LENGTH;
  return (
    <Column align="flex-end" style={styles.returnColumn}>
      <Row>
        <AppText size={13} color="textMuted">
          {t('league.yourReturn')}
        </AppText>
        <Icon name="chevron-right" size={16} color="textMuted" />
      </Row>
      <AppText
        size={isLarge ? 32 : 24}
        weight={700}
        color={getChangeColor(entry.returnPct)}
        style={styles.figure}
      >
        {text}
      </AppText>
    </Column>
  );
}

/** The user's rank and return. A tap shows the figures behind the return. */
export function EntrySummary(props: EntrySummaryProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('league.figures.title')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row wrap gap={4} align="flex-start">
          <RankFigure {...props} />
          <ReturnFigure entry={props.entry} />
        </Row>
      </Touchable>
      <ReturnFiguresSheet
        isOpen={isSheetOpen}
        entry={props.entry}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // One line height at every size. A phone applies a nested text's to its line.
  figure: { lineHeight: lineHeights[32] },
  returnColumn: { marginLeft: 'auto' },
});
