import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PNL_PERIODS,
  type PnlPeriod,
} from '../../../../domain/portfolio/realisedPnl';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Row } from '../../../components/Layout';
import { LoadableContent } from '../../../components/LoadableContent';
import { CardsSkeleton } from '../../../components/Skeleton';
import { Section } from '../components/Section';
import { useRealisedPnl } from '../hooks/useRealisedPnl';
import { RealisedPnlCard } from './RealisedPnlCard';

export function RealisedPnlSection() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<PnlPeriod>('all');
  const realisedPnl = useRealisedPnl(period);
  return (
    <Section title={t('wallet.profitLoss.realised')}>
      <Row gap={4}>
        {PNL_PERIODS.map(option => (
          <ChoiceChip
            key={option}
            fill
            label={t(`wallet.profitLoss.periods.${option}`)}
            isSelected={option === period}
            onPress={() => setPeriod(option)}
          />
        ))}
      </Row>
      <LoadableContent
        loadable={realisedPnl}
        skeleton={<CardsSkeleton cardCount={1} />}
      >
        {data => <RealisedPnlCard realisedPnl={data} />}
      </LoadableContent>
    </Section>
  );
}
