import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { LABEL_HEIGHT } from '../geometry/paneLayout';

interface LabelRowProps extends Pick<
  FlexStyle,
  'left' | 'right' | 'width' | 'gap' | 'justifyContent'
> {
  /** The row's vertical centre. */
  y: number;
  children: ReactNode;
}

/** Positions one line of labels over the chart. */
export function LabelRow({ y, children, ...layoutStyle }: LabelRowProps) {
  return (
    <View style={[styles.row, { top: y - LABEL_HEIGHT / 2 }, layoutStyle]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
