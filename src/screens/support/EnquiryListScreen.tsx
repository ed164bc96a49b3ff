import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryUserEnquiries } from '../../../domain/support/queries';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { LoadableList } from '../../components/LoadableList';
import { RequireSignIn } from '../../components/RequireSignIn';
import { Screen } from '../../components/Screen';
import { BlocksSkeleton } from '../../components/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedData';
import { EnquiryCard } from './EnquiryCard';

function EnquiryPages({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LoadableList
      loadable={usePagedQuery(queryUserEnquiries(userId))}
      skeleton={<BlocksSkeleton blockCount={3} height={84} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EnquiryCard enquiry={item} />
        </View>
      )}
      emptyState={
        <EmptyState
          icon="message-text-outline"
          title={t('support.enquiries.emptyTitle')}
          message={t('support.enquiries.emptyMessage')}
          action={{
            label: t('support.enquiries.write'),
            onPress: () => navigation.navigate('EnquiryForm'),
          }}
        />
      }
    />
  );
}

export function EnquiryListScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('support.enquiries.title')} />}>
      <RequireSignIn
        icon="message-text-outline"
        message={t('support.enquiries.emptyMessage')}
      >
        {user => <EnquiryPages userId={user.id} />}
      </RequireSignIn>
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: 4 } });
