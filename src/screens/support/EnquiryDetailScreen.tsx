import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Enquiry } from '../../../domain/support/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, InsetPanel } from '../../components/Card';
import { CoinMark } from '../../components/CoinMark';
import { StackHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { LoadableContent } from '../../components/LoadableContent';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { ScreenProps } from '../../navigation/routes';
import { radius } from '../../theme/tokens';
import { EnquirySummaryLine } from './EnquiryCard';
import { ReplyTimeNotice } from './ReplyTimeNotice';

function EnquiryReply({ enquiry }: { enquiry: Enquiry }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();

  if (enquiry.state === 'open') {
    return (
      <Column gap={8}>
        <Notice tone="success" message={t('support.detail.received')} />
        <ReplyTimeNotice />
      </Column>
    );
  }
  if (enquiry.repliedAt === undefined) {
    return (
      <Notice tone="neutral" message={t('support.detail.closedWithoutReply')} />
    );
  }
  return (
    <Card>
      <Row gap={12}>
        <CoinMark size={36} />
        <Column fill>
          <AppText weight={600}>{t('support.detail.replyAuthor')}</AppText>
          <AppText size={12} color="textMuted">
            {formatEventTime(enquiry.repliedAt)}
          </AppText>
        </Column>
      </Row>
      <AppText selectable size={16}>
        {enquiry.reply}
      </AppText>
    </Card>
  );
}

function EnquiryMessage({ enquiry }: { enquiry: Enquiry }) {
  const { t } = useTranslation();
  return (
    <Column gap={12}>
      <EnquirySummaryLine enquiry={enquiry} />
      <AppText role="heading" size={18} weight={700}>
        {enquiry.subject}
      </AppText>
      <InsetPanel gap={12} style={styles.message}>
        <AppText selectable size={16}>
          {enquiry.body}
        </AppText>
        {enquiry.attachmentRef !== undefined && (
          <Row gap={4}>
            <Icon name="paperclip" size={16} color="textMuted" />
            <AppText size={13} color="textMuted">
              {t('support.form.screenshotAttached')}
            </AppText>
          </Row>
        )}
      </InsetPanel>
    </Column>
  );
}

export function EnquiryDetailScreen({ route }: ScreenProps<'EnquiryDetail'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enquiry = useLiveDocument('enquiries', route.params.enquiryId);
  const isFinished = enquiry.data && enquiry.data.state !== 'open';

  return (
    <ScrollScreen
      header={<StackHeader title={t('support.detail.title')} />}
      footer={
        isFinished && (
          <Button
            variant="secondary"
            label={t('support.detail.askAgain')}
            onPress={() => navigation.navigate('EnquiryForm')}
          />
        )
      }
    >
      <LoadableContent
        loadable={enquiry}
        skeleton={<CardsSkeleton cardCount={2} />}
      >
        {loadedEnquiry =>
          loadedEnquiry && (
            <>
              <EnquiryMessage enquiry={loadedEnquiry} />
              <EnquiryReply enquiry={loadedEnquiry} />
            </>
          )
        }
      </LoadableContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  message: { padding: 16, borderRadius: radius.card },
});
