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
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { getChangeColor } from '../../theme/theme';
import { lineHeights } from '../../theme/tokens';
import { ReturnFiguresSheet } from './ReturnFiguresSheet';

interface EntrySummaryProps {
  entry: LeagueEntry;
  rankedCount: number | undefined;
  isFinal: boolean;
}

/** The user's rank and return. A tap shows the figures behind the return. */
export function EntrySummary({
  entry,
  rankedCount = 0,
  isFinal,
}: EntrySummaryProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDisqualified = entry.reviewState === 'disqualified';

  return (
    <>
      <Touchable
        accessibilityHint={t('league.figures.title')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row justify="space-between">
          <AppText size={13} color="textMuted">
            {t(isFinal ? 'league.finalRank' : 'league.yourRank')}
          </AppText>
          <Row>
            <AppText size={13} color="textMuted">
              {t('league.yourReturn')}
            </AppText>
            <Icon name="chevron-right" size={16} color="textMuted" />
          </Row>
        </Row>
        <Row
          wrap
          justify="space-between"
          align="baseline"
          style={styles.figures}
        >
          {entry.rank === undefined ? (
            <AppText size={24} weight={700}>
              {t(isDisqualified ? 'league.unranked' : 'league.pending')}
            </AppText>
          ) : (
            <AppText size={32} weight={700}>
              {formatAmount(String(entry.rank))}
              {rankedCount >= entry.rank && (
                <AppText color="textMuted" style={styles.rankSuffix}>
                  {t('league.rankSuffix', { rankedCount })}
                </AppText>
              )}
            </AppText>
          )}
          <AppText
            size={32}
            weight={700}
            color={getChangeColor(entry.returnPct)}
          >
            {formatSignedPercent(entry.returnPct)}
          </AppText>
        </Row>
      </Touchable>
      <ReturnFiguresSheet
        isOpen={isSheetOpen}
        entry={entry}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: 12 },
  // On a phone, a nested text's line height applies to the whole line.
  rankSuffix: { lineHeight: lineHeights[32] },
});
