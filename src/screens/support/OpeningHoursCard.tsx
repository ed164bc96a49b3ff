import { useTranslation } from 'react-i18next';
import {
  CENTRE_HOURS,
  SUPPORT_HOURS,
  type OpeningHours,
  type OpeningStatus,
} from '../../../domain/support/openingHours';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Divider, Row } from '../../components/Layout';
import { formatNextOpening, formatOpeningHours } from './openingText';
import { OpeningChip } from './SupportStatusChip';
import { useOpeningStatuses } from './useOpeningStatuses';

interface HoursRowProps {
  icon: IconName;
  title: string;
  hours: OpeningHours;
  status: OpeningStatus | undefined;
}

function HoursRow({ icon, title, hours, status }: HoursRowProps) {
  const { t } = useTranslation();
  return (
    <Row accessible role="summary" gap={12} align="flex-start">
      <IconDisc name={icon} shape="square" color="accent" background="border" />
      <Column fill gap={2}>
        <Row gap={8} justify="space-between">
          <AppText size={16} weight={600}>
            {title}
          </AppText>
          {status && <OpeningChip isOpen={status.isOpen} />}
        </Row>
        <AppText size={13} color="textMuted">
          {formatOpeningHours(t, hours)}
        </AppText>
        {status?.isOpen === false && (
          <AppText size={13} weight={500}>
            {t('support.hours.opens', {
              opening: formatNextOpening(t, status),
            })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function OpeningHoursCard() {
  const { t } = useTranslation();
  const statuses = useOpeningStatuses().data;
  return (
    <HeroCard>
      <Column gap={16}>
        <HoursRow
          icon="headset"
          title={t('support.hours.team')}
          hours={SUPPORT_HOURS}
          status={statuses?.support}
        />
        <HoursRow
          icon="storefront-outline"
          title={t('support.hours.centre')}
          hours={CENTRE_HOURS}
          status={statuses?.centre}
        />
        <Divider />
        <AppText size={12} color="textMuted">
          {t('support.hours.note')}
        </AppText>
      </Column>
    </HeroCard>
  );
}
