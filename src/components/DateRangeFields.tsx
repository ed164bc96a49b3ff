import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarDate } from '../../domain/time/kst';
import { ChoiceChip } from './ChoiceChip';
import { DateField } from './DateField';
import { Column, Row } from './Layout';

/** KST days, both inclusive. An absent date leaves that end unbounded. */
export interface DateRange {
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
}

interface DateRangeFieldsProps<Range> {
  presets: readonly { label: string; range: Range }[];
  range: Range;
  today: CalendarDate;
  onChange: (range: Range) => void;
}

/** Chips for the common ranges, above a start and an end date. */
export function DateRangeFields<Range extends DateRange>({
  presets,
  range,
  today,
  onChange,
}: DateRangeFieldsProps<Range>) {
  const { t } = useTranslation();
  // Presets can coincide, as this month and this year do in January.
  const [pressedLabel, setPressedLabel] = useState<string>();
  const matchingPresets = presets.filter(
    preset =>
      preset.range.fromDate === range.fromDate &&
      preset.range.toDate === range.toDate,
  );
  const selectedPreset =
    matchingPresets.find(preset => preset.label === pressedLabel) ??
    matchingPresets[0];
  const presetStyle =
    presets.length % 2 === 0 ? styles.twoPerRow : styles.threePerRow;

  return (
    <Column gap={12}>
      <Row wrap gap={8}>
        {presets.map(preset => (
          <Column key={preset.label} style={presetStyle}>
            <ChoiceChip
              label={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => {
                setPressedLabel(preset.label);
                onChange(preset.range);
              }}
            />
          </Column>
        ))}
      </Row>
      <Row wrap gap={8}>
        <Column style={styles.dateField}>
          <DateField
            label={t('common.fromDate')}
            value={range.fromDate}
            maximumDate={range.toDate ?? today}
            onChange={fromDate => onChange({ ...range, fromDate })}
          />
        </Column>
        <Column style={styles.dateField}>
          <DateField
            label={t('common.toDate')}
            value={range.toDate}
            minimumDate={range.fromDate}
            maximumDate={today}
            onChange={toDate => onChange({ ...range, toDate })}
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  twoPerRow: { flexGrow: 1, flexBasis: '40%' },
  threePerRow: { flexGrow: 1, flexBasis: '30%' },
  dateField: { flexGrow: 1, flexBasis: 160 },
});
