import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatSignedKrw,
} from '../../../../domain/format/amounts';
import {
  STATEMENT_PRESETS,
  getPresetPeriod,
} from '../../../../domain/portfolio/statement/statementPeriods';
import type { StatementFile } from '../../../../domain/portfolio/types';
import { toKstDate } from '../../../../domain/time/kst';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, InsetPanel } from '../../../components/Card';
import { DateRangeFields } from '../../../components/DateRangeFields';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { StackHeader } from '../../../components/Header';
import { IconDisc } from '../../../components/IconDisc';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import { ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../hooks/useServices';
import { Section } from '../components/Section';
import { SignedInScreen } from '../components/SignedInScreen';
import { useAmountMask } from '../hooks/useAmountMask';
import { useStatementExport } from './useStatementExport';

function StatementSummary({ statement }: { statement: StatementFile }) {
  const { t } = useTranslation();
  const { maskAmount, getChangeColor } = useAmountMask();
  return (
    <Section title={t('wallet.statements.summary')}>
      <InsetPanel>
        <KeyValueRow
          label={t('wallet.statements.trades')}
          value={formatAmount(String(statement.tradeCount))}
        />
        <KeyValueRow
          label={t('wallet.statements.transfers')}
          value={formatAmount(String(statement.transferCount))}
        />
        <KeyValueRow
          label={t('wallet.profitLoss.realised')}
          value={maskAmount(formatSignedKrw(statement.realisedPnlKrw))}
          valueColor={getChangeColor(statement.realisedPnlKrw)}
        />
      </InsetPanel>
    </Section>
  );
}

export function StatementsScreen() {
  const { t } = useTranslation();
  const today = toKstDate(useServices().clock.now());
  const [period, setPeriod] = useState(getPresetPeriod('thisMonth', today));
  const { exportStatement, statement, error, isPending, reset } =
    useStatementExport();
  const presets = STATEMENT_PRESETS.map(preset => ({
    label: t(`wallet.statements.presets.${preset}`),
    range: getPresetPeriod(preset, today),
  }));
  const title = t('wallet.statements.title');
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="export-variant"
        label={t('wallet.statements.export')}
        isLoading={isPending}
        onPress={() => exportStatement(period)}
      />
    </>
  );
  return (
    <SignedInScreen title={title}>
      {() => (
        <ScrollScreen
          gap={24}
          header={<StackHeader title={title} />}
          footer={footer}
        >
          <Card>
            <Row gap={16} align="flex-start">
              <IconDisc
                name="file-table-outline"
                size={48}
                shape="square"
                color="success"
                background="successTint"
              />
              <Column fill gap={4}>
                <AppText size={16} weight={600}>
                  {t('wallet.statements.fileTitle')}
                </AppText>
                <AppText size={13} color="textMuted">
                  {t('wallet.statements.fileContents')}
                </AppText>
              </Column>
            </Row>
          </Card>
          <Section title={t('wallet.statements.period')}>
            <DateRangeFields
              presets={presets}
              hasTwoPresetColumns
              range={period}
              today={today}
              onChange={nextPeriod => {
                setPeriod(nextPeriod);
                reset();
              }}
            />
            <AppText size={13} color="textMuted">
              {t('wallet.statements.timeZoneNote')}
            </AppText>
          </Section>
          {statement && <StatementSummary statement={statement} />}
        </ScrollScreen>
      )}
    </SignedInScreen>
  );
}
