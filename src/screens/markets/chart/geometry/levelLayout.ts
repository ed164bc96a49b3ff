import type { PriceLevel } from '../priceLevels';
import { LABEL_HEIGHT } from './paneLayout';
import { isWithinSpan, type ValueScale, type VerticalSpan } from './valueScale';

/** Levels whose labels would overlap. The highest one is first, at `y`. */
interface LevelRow {
  y: number;
  levels: [PriceLevel, ...PriceLevel[]];
}

export interface LevelLayout {
  rows: LevelRow[];
  /** The nearest levels that the price pane does not reach. */
  levelAbove?: PriceLevel;
  levelBelow?: PriceLevel;
}

export function createLevelLayout(
  levels: readonly PriceLevel[],
  scale: ValueScale,
  span: VerticalSpan,
): LevelLayout {
  const lines = levels
    .map(level => ({ level, y: scale.toY(Number(level.price)) }))
    .sort((a, b) => a.y - b.y);

  const rows: LevelRow[] = [];
  for (const { level, y } of lines.filter(line => isWithinSpan(line.y, span))) {
    const previousRow = rows.at(-1);
    if (previousRow && y - previousRow.y < LABEL_HEIGHT) {
      previousRow.levels.push(level);
    } else {
      rows.push({ y, levels: [level] });
    }
  }
  return {
    rows,
    levelAbove: lines.filter(line => line.y < span.top).at(-1)?.level,
    levelBelow: lines.find(line => line.y > span.bottom)?.level,
  };
}
