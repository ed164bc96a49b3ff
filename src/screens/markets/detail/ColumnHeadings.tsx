import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';

export function ColumnHeadings({
  left,
  centre,
  right,
}: {
  left: string;
  centre: string;
  right: string;
}) {
  return (
    <Row style={styles.row}>
      <AppText size={13} color="textMuted" style={styles.side}>
        {left}
      </AppText>
      <AppText size={13} color="textMuted">
        {centre}
      </AppText>
      <AppText size={13} color="textMuted" align="right" style={styles.side}>
        {right}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 36 }, side: { flex: 1 } });
