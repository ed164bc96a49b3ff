import type { ChartModel } from './chartModel';
import type { ChartFrame } from './geometry/chartFrame';

/** What each layer of the chart draws from. */
export interface LayerProps {
  model: ChartModel;
  frame: ChartFrame;
}
