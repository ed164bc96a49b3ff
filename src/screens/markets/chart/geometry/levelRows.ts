import { clamp } from 'react-native-reanimated';
import type { PriceLevel } from '../priceLevels';
import { LABEL_HEIGHT } from './paneLayout';
import type { ValueScale, VerticalSpan } from './valueScale';

export interface PositionedLevel extends PriceLevel {
  /** Points from `span` to the line: negative above it, 0 inside it. */
  overflow: number;
}

/** Levels whose labels would overlap, nearest to the span first. */
export interface LevelRow {
  y: number;
  levels: PositionedLevel[];
}

/** A level outside `span` gets its label at the nearer edge. */
export function createLevelRows(
  levels: readonly PriceLevel[],
  scale: ValueScale,
  span: VerticalSpan,
): LevelRow[] {
  const positionedLevels = levels
    .map(level => {
      const lineY = scale.toY(Number(level.price));
      const y = clamp(lineY, span.top, span.bottom);
      return { y, level: { ...level, overflow: lineY - y } };
    })
    .sort((a, b) => Math.abs(a.level.overflow) - Math.abs(b.level.overflow));

  const rows: LevelRow[] = [];
  for (const { y, level } of positionedLevels) {
    const row = rows.find(
      candidate => Math.abs(candidate.y - y) < LABEL_HEIGHT,
    );
    if (row) {
      row.levels.push(level);
    } else {
      rows.push({ y, levels: [level] });
    }
  }
  return rows;
}
