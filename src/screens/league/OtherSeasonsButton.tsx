import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeagueSeason } from '../../../domain/league/types';
import type { EpochMs } from '../../../domain/time/duration';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { OptionSheet } from '../../components/OptionSheet';
import { useSeasonText } from './useSeasonText';

interface OtherSeasonsButtonProps {
  seasons: readonly LeagueSeason[];
  now: EpochMs;
}

export function OtherSeasonsButton({ seasons, now }: OtherSeasonsButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatSeasonPeriod = useSeasonText(now);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="calendar-blank-outline"
        label={t('league.otherSeasons')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('league.otherSeasons')}
        options={seasons.map(season => ({
          value: season.id,
          label: t('league.season', { number: season.number }),
          description: formatSeasonPeriod(season),
          leading: (
            <IconDisc
              name={
                season.state === 'ended' ? 'flag-checkered' : 'calendar-clock'
              }
            />
          ),
        }))}
        onChange={seasonId => navigation.navigate('LeagueSeason', { seasonId })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
