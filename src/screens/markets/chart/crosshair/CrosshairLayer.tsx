import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValueState } from '../../../../components/useSharedValueState';
import { useServices } from '../../../../hooks/useServices';
import type { CrosshairPoint } from '../gestures/useCrosshairGesture';
import { ChartLegends } from '../labels/ChartLegends';
import type { LayerProps } from '../layerProps';
import { Crosshair } from './Crosshair';

interface CrosshairLayerProps extends LayerProps {
  crosshairPoint: SharedValue<CrosshairPoint | undefined>;
  /** The viewport position of the oldest loaded candle. */
  firstPosition: number;
}

/** The only part of the chart that renders when the crosshair moves. */
export function CrosshairLayer({
  model,
  frame,
  crosshairPoint,
  firstPosition,
}: CrosshairLayerProps) {
  const { haptics } = useServices();
  const point = useSharedValueState(crosshairPoint, undefined);
  const selectedCandle = point && model.candles[point.position - firstPosition];
  const selectedTime = selectedCandle?.openTime;

  useEffect(() => {
    if (selectedTime !== undefined) {
      haptics.playFeedback('selection');
    }
  }, [selectedTime, haptics]);

  return (
    <>
      <ChartLegends
        model={model}
        candle={
          selectedCandle ?? frame.visibleCandles.at(-1) ?? model.lastCandle
        }
      />
      {point && selectedCandle && (
        <Crosshair
          model={model}
          frame={frame}
          candle={selectedCandle}
          touchY={point.y}
        />
      )}
    </>
  );
}
