import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getTransferTimeline,
  type TimelineStep,
} from '../../../../domain/transfers/transferTimeline';
import type { Transfer } from '../../../../domain/transfers/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { TimelineMarker } from './TimelineMarker';
import { describeReviewReasons } from './transferText';

function getStepTitle(
  t: TFunction,
  { direction }: Transfer,
  { state }: TimelineStep,
): string {
  return direction === 'deposit' && state === 'processing'
    ? t('transfers.timeline.confirming')
    : t(`transfers.states.${state}`);
}

function getStepNote(
  t: TFunction,
  transfer: Transfer,
  { state, progress }: TimelineStep,
): string | undefined {
  const isCurrent = progress === 'current';
  switch (state) {
    case 'requested':
      return isCurrent ? t('transfers.timeline.queued') : undefined;
    case 'under_review':
      return describeReviewReasons(t, transfer.reviewReasons ?? []);
    case 'processing':
      return isCurrent
        ? t(`transfers.timeline.processing.${transfer.direction}`)
        : undefined;
    case 'rejected':
      return (
        transfer.rejectReason &&
        t(`transfers.rejectReasons.${transfer.rejectReason}`)
      );
    case 'cancelled':
      return t('transfers.timeline.refunded');
    case 'completed':
      return undefined;
  }
}

export function TransferTimeline({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const steps = getTransferTimeline(transfer);
  return (
    <Card gap={0}>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const note = getStepNote(t, transfer, step);
        return (
          <Row key={step.state} accessible gap={12} align="stretch">
            <TimelineMarker step={step} isLast={isLast} />
            <Column fill gap={2} style={!isLast && styles.stepSpacing}>
              <Row gap={8} justify="space-between" style={styles.titleRow}>
                <AppText
                  weight={600}
                  color={step.progress === 'upcoming' ? 'textMuted' : 'text'}
                >
                  {getStepTitle(t, transfer, step)}
                </AppText>
                {step.enteredAt !== undefined && (
                  <AppText size={13} color="textMuted">
                    {formatEventTime(step.enteredAt)}
                  </AppText>
                )}
              </Row>
              {note !== undefined && (
                <AppText size={13} color="textMuted">
                  {note}
                </AppText>
              )}
              {step.state === 'rejected' &&
                transfer.rejectMessage !== undefined && (
                  <AppText size={13}>
                    {t('transfers.timeline.staffMessage', {
                      message: transfer.rejectMessage,
                    })}
                  </AppText>
                )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 22 },
  stepSpacing: { paddingBottom: 16 },
});
