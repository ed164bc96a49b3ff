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
  /** Set for labels that are too long to share one row. */
  hasTwoPresetColumns?: boolean;
  range: Range;
  today: CalendarDate;
  onChange: (range: Range) => void;
}

/** Chips for the common ranges, above a start and an end date. */
export function DateRangeFields<Range extends DateRange>({
  presets,
  hasTwoPresetColumns,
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

  return (
    <Column gap={12}>
      <Row wrap gap={hasTwoPresetColumns ? 8 : 4}>
        {presets.map(preset => (
          <Row
            key={preset.label}
            style={[styles.preset, hasTwoPresetColumns && styles.halfRow]}
          >
            <ChoiceChip
              fill
              label={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => {
                setPressedLabel(preset.label);
                onChange(preset.range);
              }}
            />
          </Row>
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
  preset: { flexGrow: 1, minWidth: 36 },
  halfRow: { flexBasis: '40%' },
  dateField: { flexGrow: 1, flexBasis: 160 },
});
