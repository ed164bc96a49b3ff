import { View, type FlexStyle, type ViewProps } from 'react-native';
import type { Spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      align="center"
      {...flexProps}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** Overlays the top edge of a footer, so that showing it moves nothing. */
export function FooterDivider() {
  return (
    <View style={{ position: 'absolute', top: 0, left: 0, right: 0 }}>
      <Divider />
    </View>
  );
}
