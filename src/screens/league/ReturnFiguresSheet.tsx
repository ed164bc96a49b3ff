import { useTranslation } from 'react-i18next';
import {
  formatKrwAmount,
  formatSignedKrw,
  formatSignedPercent,
} from '../../../domain/format/amounts';
import { calculateProfitKrw } from '../../../domain/league/calculateReturn';
import type { LeagueEntry } from '../../../domain/league/types';
import { InsetPanel } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getChangeColor } from '../../theme/theme';

interface ReturnFiguresSheetProps {
  isOpen: boolean;
  entry: LeagueEntry;
  onClose: () => void;
}

/** Every term of the formula, so that the user can recompute their return. */
export function ReturnFiguresSheet({
  entry,
  ...sheetProps
}: ReturnFiguresSheetProps) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const profitKrw = calculateProfitKrw(entry);

  return (
    <Sheet {...sheetProps} title={t('league.figures.title')}>
      <InsetPanel gap={12}>
        <KeyValueRow
          label={t('league.figures.currentValue')}
          value={formatKrwAmount(entry.currentValueKrw)}
        />
        <KeyValueRow
          label={t('league.figures.startValue')}
          value={formatKrwAmount(entry.startValueKrw)}
        />
        <KeyValueRow
          label={t('league.figures.netDeposits')}
          value={formatKrwAmount(entry.netDepositsKrw)}
        />
        <Divider />
        <KeyValueRow
          label={t('league.figures.profit')}
          value={formatSignedKrw(profitKrw)}
          valueColor={getChangeColor(profitKrw)}
        />
        <KeyValueRow
          emphasized
          label={t('league.figures.return')}
          value={formatSignedPercent(entry.returnPct)}
          valueColor={getChangeColor(entry.returnPct)}
        />
      </InsetPanel>
      <KeyValueRow
        label={t('league.figures.joinedAt')}
        value={formatEventTime(entry.joinedAt)}
      />
      <KeyValueRow
        label={t('league.figures.valuedAt')}
        value={formatEventTime(entry.valuedAt)}
      />
      <Notice
        tone="neutral"
        icon={entry.startValueKrw === '0' ? undefined : 'lock-outline'}
        message={t(
          entry.startValueKrw === '0'
            ? 'league.rules.empty.text'
            : 'league.figures.privacy',
        )}
      />
    </Sheet>
  );
}
