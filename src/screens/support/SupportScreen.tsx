import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryUserEnquiries } from '../../../domain/support/queries';
import {
  SUPPORT_DOCUMENT_ID,
  type Enquiry,
} from '../../../domain/support/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { LoadErrorNotice } from '../../components/LoadErrorNotice';
import { ScrollScreen } from '../../components/Screen';
import { BlocksSkeleton, CardsSkeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { isLoading } from '../../hooks/loadable';
import { useLiveDocument, useUserQuery } from '../../hooks/useLiveData';
import { useUserId } from '../../hooks/useSession';
import { CommonQuestions } from './CommonQuestions';
import { ContactDetails } from './ContactDetails';
import { EnquiryCard } from './EnquiryCard';
import { OpeningHoursCard } from './OpeningHoursCard';

const RECENT_ENQUIRY_COUNT = 2;

function RecentEnquiries({ enquiries }: { enquiries: readonly Enquiry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Row justify="space-between">
        <AppText role="heading" size={13} weight={600} color="textMuted">
          {t('support.enquiries.title')}
        </AppText>
        <TextButton
          size={13}
          label={t('support.enquiries.seeAll')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('EnquiryList')}
        />
      </Row>
      <Column gap={8}>
        {enquiries.map(enquiry => (
          <EnquiryCard key={enquiry.id} enquiry={enquiry} />
        ))}
      </Column>
    </View>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== undefined;
  const contacts = useLiveDocument('supportContacts', SUPPORT_DOCUMENT_ID);
  const enquiries = useUserQuery(userId =>
    queryUserEnquiries(userId, RECENT_ENQUIRY_COUNT),
  );
  const contactDetails = isLoading(contacts) ? (
    <CardsSkeleton cardCount={1} />
  ) : (
    contacts.data && <ContactDetails contacts={contacts.data} />
  );
  const isLoadingEnquiries = isSignedIn && isLoading(enquiries);

  return (
    <ScrollScreen
      header={<StackHeader title={t('support.title')} />}
      footer={
        <Button
          label={t(
            isSignedIn
              ? 'support.enquiries.write'
              : 'support.enquiries.signInToWrite',
          )}
          onPress={() =>
            navigation.navigate(isSignedIn ? 'EnquiryForm' : 'SignIn')
          }
        />
      }
    >
      <LoadErrorNotice loadables={[contacts, enquiries]} />
      <OpeningHoursCard />
      {/* A visitor may be here because they cannot sign in. */}
      {!isSignedIn && contactDetails}
      {isLoadingEnquiries && <BlocksSkeleton height={88} />}
      {enquiries.data?.[0] && <RecentEnquiries enquiries={enquiries.data} />}
      <CommonQuestions />
      {isSignedIn && contactDetails}
    </ScrollScreen>
  );
}
