import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeagueSeason } from '../../../domain/league/types';
import type { EpochMs } from '../../../domain/time/duration';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useSeasonText } from './useSeasonText';

interface SeasonCardProps {
  season: LeagueSeason;
  now: EpochMs;
  children: ReactNode;
}

export function SeasonCard({ season, now, children }: SeasonCardProps) {
  const { t } = useTranslation();
  const formatSeasonPeriod = useSeasonText(now);
  return (
    <HeroCard>
      <Column gap={16}>
        <Row gap={8}>
          <Column fill gap={2}>
            <AppText role="heading" size={18} weight={700}>
              {t('league.season', { number: season.number })}
            </AppText>
            <AppText size={13} color="textMuted">
              {formatSeasonPeriod(season)}
            </AppText>
          </Column>
          <Icon name="trophy" size={40} color="accent" />
        </Row>
        {children}
      </Column>
    </HeroCard>
  );
}
