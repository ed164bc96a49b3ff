import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';

interface SplitRowProps {
  children: [ReactNode, ReactNode];
}

/** Two items at opposite edges. If they do not fit, the second moves below. */
export function SplitRow({ children: [leading, trailing] }: SplitRowProps) {
  return (
    <Row wrap style={styles.row}>
      {leading}
      <Column align="flex-end" style={styles.trailing}>
        {trailing}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 8 },
  trailing: { flexGrow: 1, flexShrink: 1 },
});
