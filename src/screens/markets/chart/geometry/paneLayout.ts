import type { IndicatorId } from '../chartSettings';
import type { VerticalSpan } from './valueScale';

export const LABEL_FONT_SIZE = 10.5;
/** Fits one line of a label at the largest supported text scale. */
export const LABEL_HEIGHT = 18;
export const LABEL_PADDING = 4;
export const LEGEND_MARGIN = 12;

const PRICE_PANE_HEIGHT = 220;
const VOLUME_PANE_HEIGHT = 50;
const OSCILLATOR_PANE_HEIGHT = 68;
const TIME_AXIS_HEIGHT = 22;
const PANE_BOTTOM_PADDING = 4;

/** The width of a tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.6;
/** An average cost such as 287.45 is longer than its market's prices. */
const MIN_AXIS_CHARACTER_COUNT = 6;

/** Each row of the price pane's legend. These indicators overlay the price. */
const OVERLAY_ROWS: IndicatorId[][] = [['ma', 'ema'], ['bollinger']];
const OSCILLATOR_IDS: IndicatorId[] = ['rsi', 'macd'];

export interface Pane extends VerticalSpan {
  /** Where the values are drawn, clear of the pane's labels. */
  content: VerticalSpan;
}

export interface PaneLayout {
  overlayRows: IndicatorId[][];
  pricePane: Pane;
  volumePane: Pane;
  oscillatorPanes: Partial<Record<IndicatorId, Pane>>;
  timeAxisTop: number;
  height: number;
}

function createPane(
  top: number,
  height: number,
  paddingTop: number,
  paddingBottom: number,
): Pane {
  const bottom = top + height;
  return {
    top,
    bottom,
    content: { top: top + paddingTop, bottom: bottom - paddingBottom },
  };
}

/** Stacks the price, the volume, each oscillator and the time axis. */
export function createPaneLayout(
  indicatorIds: readonly IndicatorId[],
): PaneLayout {
  const isShown = (id: IndicatorId) => indicatorIds.includes(id);
  const overlayRows = OVERLAY_ROWS.map(row => row.filter(isShown)).filter(
    row => row.length > 0,
  );
  // One more row above and below the prices holds the high and low marks.
  const pricePane = createPane(
    0,
    PRICE_PANE_HEIGHT,
    (Math.max(overlayRows.length, 1) + 1) * LABEL_HEIGHT,
    LABEL_HEIGHT,
  );
  const volumePane = createPane(
    pricePane.bottom,
    VOLUME_PANE_HEIGHT,
    LABEL_HEIGHT,
    PANE_BOTTOM_PADDING,
  );

  const oscillatorPanes: PaneLayout['oscillatorPanes'] = {};
  let timeAxisTop = volumePane.bottom;
  for (const id of OSCILLATOR_IDS.filter(isShown)) {
    oscillatorPanes[id] = createPane(
      timeAxisTop,
      OSCILLATOR_PANE_HEIGHT,
      LABEL_HEIGHT + LABEL_PADDING,
      LABEL_HEIGHT / 2,
    );
    timeAxisTop += OSCILLATOR_PANE_HEIGHT;
  }
  const height = timeAxisTop + TIME_AXIS_HEIGHT;
  return {
    overlayRows,
    pricePane,
    volumePane,
    oscillatorPanes,
    timeAxisTop,
    height,
  };
}

/** Figures are tabular, so a price label's width follows from its length. */
export function estimateAxisWidth(
  widestLabel: string,
  fontScale: number,
): number {
  const characterCount = Math.max(widestLabel.length, MIN_AXIS_CHARACTER_COUNT);
  const textWidth =
    characterCount * LABEL_FONT_SIZE * fontScale * DIGIT_WIDTH_RATIO;
  return Math.ceil(textWidth) + 3 * LABEL_PADDING;
}

/** Where the centre of a price label can be: below the legend, in the pane. */
export function getLabelSpan({ content }: Pane): VerticalSpan {
  return {
    top: content.top - LABEL_HEIGHT / 2,
    bottom: content.bottom + LABEL_HEIGHT / 2,
  };
}
