import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../../../components/AppText';
import type { ColorName } from '../../../../theme/theme';
import { useTheme } from '../../../../theme/useTheme';
import { LABEL_FONT_SIZE, LABEL_PADDING } from '../geometry/paneLayout';

interface ChartTextProps extends AppTextProps {
  /** Makes the text a tag with rounded corners. */
  background?: ColorName;
}

export function ChartText({
  background,
  color = 'textMuted',
  ...textProps
}: ChartTextProps) {
  const { colors } = useTheme();
  return (
    <AppText
      numberOfLines={1}
      color={color}
      weight={background ? 600 : 400}
      {...textProps}
      style={[
        styles.text,
        background && [styles.tag, { backgroundColor: colors[background] }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontSize: LABEL_FONT_SIZE, lineHeight: 13 },
  tag: {
    paddingHorizontal: LABEL_PADDING,
    paddingVertical: 2,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
