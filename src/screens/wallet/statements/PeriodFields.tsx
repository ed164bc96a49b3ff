import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  STATEMENT_PRESETS,
  getPresetPeriod,
  type StatementPeriod,
  type StatementPreset,
} from '../../../../domain/portfolio/statement/statementPeriods';
import type { CalendarDate } from '../../../../domain/time/kst';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { DateField } from '../../../components/DateField';
import { Column, Row } from '../../../components/Layout';
import { Section } from '../components/Section';

export const DEFAULT_PRESET = 'thisMonth';

interface PeriodFieldsProps {
  period: StatementPeriod;
  today: CalendarDate;
  onChange: (period: StatementPeriod) => void;
}

export function PeriodFields({ period, today, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const [preset, setPreset] = useState<StatementPreset | undefined>(
    DEFAULT_PRESET,
  );

  function selectPreset(nextPreset: StatementPreset) {
    setPreset(nextPreset);
    onChange(getPresetPeriod(nextPreset, today));
  }

  function selectDate(date: Partial<StatementPeriod>) {
    setPreset(undefined);
    onChange({ ...period, ...date });
  }

  return (
    <Section title={t('wallet.statements.period')}>
      <Row wrap gap={8}>
        {STATEMENT_PRESETS.map(option => (
          <Column key={option} style={styles.preset}>
            <ChoiceChip
              label={t(`wallet.statements.presets.${option}`)}
              isSelected={option === preset}
              onPress={() => selectPreset(option)}
            />
          </Column>
        ))}
      </Row>
      <Row wrap gap={8}>
        <Column style={styles.dateField}>
          <DateField
            label={t('wallet.statements.from')}
            value={period.fromDate}
            maximumDate={today}
            onChange={fromDate => selectDate({ fromDate })}
          />
        </Column>
        <Column style={styles.dateField}>
          <DateField
            label={t('wallet.statements.to')}
            value={period.toDate}
            maximumDate={today}
            onChange={toDate => selectDate({ toDate })}
          />
        </Column>
      </Row>
      <AppText size={13} color="textMuted">
        {t('wallet.statements.timeZoneNote')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '40%' },
  dateField: { flexGrow: 1, flexBasis: 160 },
});
