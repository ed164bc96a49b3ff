import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Enquiry } from '../../../domain/support/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const STATE_TONES = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
} as const;

/** An enquiry's category, time and state, on one line. */
export function EnquirySummaryLine({ enquiry }: { enquiry: Enquiry }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  return (
    <Row gap={8} justify="space-between">
      <AppText size={13} color="textMuted">
        {`${t(`support.categories.${enquiry.category}`)} · ${formatEventTime(enquiry.createdAt)}`}
      </AppText>
      <StatusChip
        tone={STATE_TONES[enquiry.state]}
        label={t(`support.states.${enquiry.state}`)}
      />
    </Row>
  );
}

export function EnquiryCard({ enquiry }: { enquiry: Enquiry }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('EnquiryDetail', { enquiryId: enquiry.id })
      }
    >
      <Card gap={4}>
        <EnquirySummaryLine enquiry={enquiry} />
        <AppText size={16} weight={600} numberOfLines={2}>
          {enquiry.subject}
        </AppText>
      </Card>
    </Touchable>
  );
}
