import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CANDLE_INTERVALS } from '../../../../domain/marketData/intervals';
import type { Market } from '../../../../domain/reference/types';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { PillSwitch } from '../../../components/PillSwitch';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { PAGE_MARGIN } from '../../../theme/tokens';
import { ChartBody } from './ChartBody';
import {
  CHART_INDICATORS_SETTING,
  CHART_INTERVAL_SETTING,
  CHART_TYPE_SETTING,
  INDICATOR_IDS,
  type IndicatorId,
} from './chartSettings';
import { createPaneLayout } from './geometry/paneLayout';

/** Spans the window's width, and adds the page margins to its own controls. */
export const MarketChart = memo(function MarketChart({
  market,
}: {
  market: Market;
}) {
  const { t } = useTranslation();
  const [interval, selectInterval] = useDeviceSetting(CHART_INTERVAL_SETTING);
  const [chartType, setChartType] = useDeviceSetting(CHART_TYPE_SETTING);
  const [indicatorIds, setIndicatorIds] = useDeviceSetting(
    CHART_INDICATORS_SETTING,
  );
  const otherType = chartType === 'candles' ? 'line' : 'candles';

  function toggleIndicator(toggledId: IndicatorId) {
    setIndicatorIds(
      INDICATOR_IDS.filter(id =>
        id === toggledId
          ? !indicatorIds.includes(id)
          : indicatorIds.includes(id),
      ),
    );
  }

  return (
    <Column gap={4}>
      <Row style={styles.toolbar}>
        <Column fill>
          <PillSwitch
            options={CANDLE_INTERVALS.map(value => ({
              value,
              label: t(`chart.intervals.${value}`),
            }))}
            value={interval}
            onChange={selectInterval}
          />
        </Column>
        <IconButton
          icon={otherType === 'line' ? 'chart-line' : 'chart-waterfall'}
          label={t(`chart.showType.${otherType}`)}
          onPress={() => setChartType(otherType)}
        />
      </Row>
      {/* Every state is this tall, so that the page below does not move. */}
      <Column style={{ minHeight: createPaneLayout(indicatorIds).height }}>
        <ChartBody
          key={`${market.id}_${interval}`}
          market={market}
          interval={interval}
          chartType={chartType}
          indicatorIds={indicatorIds}
        />
      </Column>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {INDICATOR_IDS.map(id => (
          <ChoiceChip
            key={id}
            label={t(`chart.indicators.${id}`)}
            isSelected={indicatorIds.includes(id)}
            onPress={() => toggleIndicator(id)}
          />
        ))}
      </ScrollView>
    </Column>
  );
});

const styles = StyleSheet.create({
  toolbar: { paddingLeft: PAGE_MARGIN, paddingRight: 10, paddingBottom: 4 },
  chips: { gap: 6, paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
});
