import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/theme';
import { AppText } from './AppText';
import { Row } from './Layout';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** For the total of a group of rows. */
  emphasized?: boolean;
  /** For a value that is an address or an id. */
  monospace?: boolean;
  beforeValue?: ReactNode;
  afterValue?: ReactNode;
}

/** Screen readers and tests get "label, value" as one element. */
export function KeyValueRow({
  label,
  value,
  valueColor,
  emphasized,
  monospace,
  beforeValue,
  afterValue,
}: KeyValueRowProps) {
  return (
    <Row gap={8}>
      <Row
        fill
        gap={12}
        justify="space-between"
        accessible
        aria-label={`${label}, ${value}`}
      >
        <AppText
          color={emphasized ? 'text' : 'textMuted'}
          weight={emphasized ? 600 : 400}
        >
          {label}
        </AppText>
        <Row gap={8} justify="flex-end" style={styles.value}>
          {beforeValue}
          <AppText
            weight={emphasized ? 700 : 500}
            color={valueColor}
            monospace={monospace}
            align="right"
          >
            {value}
          </AppText>
        </Row>
      </Row>
      {afterValue}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '72%' } });
