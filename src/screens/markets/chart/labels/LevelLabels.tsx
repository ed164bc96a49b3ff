import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../../../domain/format/amounts';
import { formatLevelPrice } from '../chartFormat';
import type { ChartModel } from '../chartModel';
import type { LevelLayout } from '../geometry/levelLayout';
import {
  LABEL_HEIGHT,
  LABEL_PADDING,
  LEGEND_MARGIN,
} from '../geometry/paneLayout';
import { getPriceLevelKey, PRICE_LEVEL_COLORS } from '../priceLevels';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

const MAX_LABELS_PER_ROW = 2;

interface LevelLabelsProps {
  model: ChartModel;
  levelLayout: LevelLayout;
}

/** Names each level's line, and points to the nearest ones out of view. */
export function LevelLabels({ model, levelLayout }: LevelLabelsProps) {
  const { t } = useTranslation();
  const { pricePane, volumePane } = model.layout;
  const pointers = [
    { arrow: '▲', level: levelLayout.levelAbove, top: pricePane.top },
    { arrow: '▼', level: levelLayout.levelBelow, top: volumePane.top },
  ];
  return (
    <>
      {levelLayout.rows.map(({ y, levels }, index) => (
        <LabelRow key={index} y={y} left={LEGEND_MARGIN} gap={4}>
          {levels.slice(0, MAX_LABELS_PER_ROW).map(level => (
            <ChartText
              key={getPriceLevelKey(level)}
              {...PRICE_LEVEL_COLORS[level.kind]}
            >
              {t(`chart.levels.${level.kind}`)}
              {level.qty !== undefined && ` ${formatAmount(level.qty)}`}
            </ChartText>
          ))}
          {levels.length > MAX_LABELS_PER_ROW && (
            <ChartText background="surface">{`+${levels.length - MAX_LABELS_PER_ROW}`}</ChartText>
          )}
        </LabelRow>
      ))}
      {pointers.map(
        ({ arrow, level, top }) =>
          level && (
            <LabelRow
              key={arrow}
              y={top + LABEL_HEIGHT / 2}
              right={LABEL_PADDING}
            >
              <ChartText {...PRICE_LEVEL_COLORS[level.kind]}>
                {`${arrow} ${t(`chart.levels.${level.kind}`)} ${formatLevelPrice(level, model.market)}`}
              </ChartText>
            </LabelRow>
          ),
      )}
    </>
  );
}
