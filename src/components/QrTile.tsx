import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { palettes } from '../theme/palette';
import { radius } from '../theme/tokens';

interface QrTileProps {
  value: string;
  label: string;
  size?: number;
}

/** Always dark on white: many scanners cannot read an inverted code. */
export function QrTile({ value, label, size = 168 }: QrTileProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <QrCodeSvg value={value} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    padding: 12,
    borderRadius: radius.control,
    backgroundColor: palettes.light.background,
  },
});
