import { useTranslation } from 'react-i18next';
import { formatPriceLevel } from '../chartFormat';
import { createLevelRows } from '../geometry/levelRows';
import { getLabelSpan, LEGEND_MARGIN } from '../geometry/paneLayout';
import type { LayerProps } from '../layerProps';
import {
  getPriceLevelKey,
  PRICE_LEVEL_COLORS,
  type PriceLevel,
} from '../priceLevels';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

const MAX_LABELS_PER_ROW = 2;

/** Points to a line that lies above or below the pane. */
function getArrowPrefix(overflow: number): string {
  if (overflow === 0) {
    return '';
  }
  return overflow < 0 ? '▲ ' : '▼ ';
}

export function LevelLabels({
  model,
  frame,
  levels,
}: LayerProps & { levels: readonly PriceLevel[] }) {
  const { t } = useTranslation();
  const rows = createLevelRows(
    levels,
    frame.priceScale,
    getLabelSpan(model.layout.pricePane),
  );
  return rows.map((row, index) => (
    <LabelRow
      key={index}
      y={row.y}
      left={LEGEND_MARGIN}
      width={frame.plotWidth - LEGEND_MARGIN}
      gap={4}
    >
      {row.levels.slice(0, MAX_LABELS_PER_ROW).map(level => (
        <ChartText
          key={getPriceLevelKey(level)}
          color={PRICE_LEVEL_COLORS[level.kind].color}
          background={PRICE_LEVEL_COLORS[level.kind].tint}
        >
          {getArrowPrefix(level.overflow) +
            formatPriceLevel(t, level, model.market)}
        </ChartText>
      ))}
      {row.levels.length > MAX_LABELS_PER_ROW && (
        <ChartText background="surface">{`+${row.levels.length - MAX_LABELS_PER_ROW}`}</ChartText>
      )}
    </LabelRow>
  ));
}
