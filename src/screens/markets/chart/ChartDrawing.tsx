import { ChartCanvas, type ChartCanvasProps } from './canvas/ChartCanvas';
import { createLevelLayout } from './geometry/levelLayout';
import { getLabelSpan } from './geometry/paneLayout';
import { ExtremeMarks } from './labels/ExtremeMarks';
import { LevelLabels } from './labels/LevelLabels';
import { PriceAxis } from './labels/PriceAxis';
import { TimeAxis } from './labels/TimeAxis';

/** The shapes, axes and marks of one frame. */
export function ChartDrawing({
  model,
  frame,
  levels,
  isStale,
}: ChartCanvasProps) {
  const layerProps = { model, frame };
  const levelLayout = createLevelLayout(
    levels,
    frame.priceScale,
    getLabelSpan(model.layout.pricePane),
  );
  return (
    <>
      <ChartCanvas {...layerProps} levels={levels} isStale={isStale} />
      <TimeAxis {...layerProps} />
      <PriceAxis {...layerProps} levelLayout={levelLayout} isStale={isStale} />
      <ExtremeMarks {...layerProps} levelLayout={levelLayout} />
      <LevelLabels model={model} levelLayout={levelLayout} />
    </>
  );
}
