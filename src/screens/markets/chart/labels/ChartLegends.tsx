import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAssetAmount } from '../../../../../domain/format/amounts';
import { Divider } from '../../../../components/Layout';
import { formatIndicatorValue } from '../chartFormat';
import type { ChartModel } from '../chartModel';
import { LABEL_HEIGHT, LEGEND_MARGIN } from '../geometry/paneLayout';
import type { PlotCandle } from '../geometry/plotCandles';
import type { IndicatorPlot } from '../indicatorPlots';
import { ChartText } from './ChartText';
import { LabelRow } from './LabelRow';

interface LegendRowProps {
  top: number;
  plots: IndicatorPlot[];
  candle: PlotCandle;
}

function LegendRow({ top, plots, candle }: LegendRowProps) {
  return (
    <LabelRow y={top + LABEL_HEIGHT / 2} left={LEGEND_MARGIN} gap={8}>
      {plots.flatMap(plot =>
        plot.lines.map(({ values, color }, index) => {
          const value = formatIndicatorValue(
            values[candle.index],
            plot,
            candle.close,
          );
          return (
            // The accent colour lacks the contrast that text needs.
            <ChartText
              key={`${plot.id}_${index}`}
              color={color === 'accent' ? 'warning' : color}
            >
              {index === 0 ? `${plot.title} ${value}` : value}
            </ChartText>
          );
        }),
      )}
    </LabelRow>
  );
}

interface ChartLegendsProps {
  model: ChartModel;
  /** The candle whose values the legends show. */
  candle: PlotCandle;
}

/** The heading of each pane. */
export const ChartLegends = memo(function ChartLegends({
  model,
  candle,
}: ChartLegendsProps) {
  const { t } = useTranslation();
  const { layout, overlays, oscillators, market } = model;
  return (
    <>
      {layout.overlayRows.map((ids, index) => (
        <LegendRow
          key={index}
          top={index * LABEL_HEIGHT}
          plots={overlays.filter(plot => ids.includes(plot.id))}
          candle={candle}
        />
      ))}
      <LabelRow
        y={layout.volumePane.top + LABEL_HEIGHT / 2}
        left={LEGEND_MARGIN}
      >
        <ChartText>{`${t('chart.volume')} ${formatAssetAmount(candle.source.volume, market.base)}`}</ChartText>
      </LabelRow>
      {oscillators.map(({ plot, pane }) => (
        <Fragment key={plot.id}>
          <View style={[styles.divider, { top: pane.top - 1 }]}>
            <Divider />
          </View>
          <LegendRow top={pane.top} plots={[plot]} candle={candle} />
        </Fragment>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  divider: { position: 'absolute', left: 0, right: 0 },
});
