import { ChartCanvas, type ChartCanvasProps } from './canvas/ChartCanvas';
import { ExtremeMarks } from './labels/ExtremeMarks';
import { LevelLabels } from './labels/LevelLabels';
import { PriceAxis } from './labels/PriceAxis';
import { TimeAxis } from './labels/TimeAxis';

/** The shapes, axes and marks of one frame. */
export function ChartDrawing({
  levels,
  isStale,
  ...layerProps
}: ChartCanvasProps) {
  return (
    <>
      <ChartCanvas {...layerProps} levels={levels} isStale={isStale} />
      <TimeAxis {...layerProps} />
      <PriceAxis {...layerProps} isStale={isStale} />
      <ExtremeMarks {...layerProps} />
      <LevelLabels {...layerProps} levels={levels} />
    </>
  );
}
