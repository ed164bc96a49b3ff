import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_ACTIVE_ALERT_COUNT } from '../../../domain/priceAlerts/queries';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { RequireSignIn } from '../../components/RequireSignIn';
import { Screen } from '../../components/Screen';
import { StaleBanner } from '../../components/StaleBanner';
import { openTab } from '../../navigation/navigationRef';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { PriceAlertRow } from './PriceAlertRow';
import {
  isSectionHeading,
  usePriceAlertList,
  type SectionHeading,
} from './usePriceAlertList';

function AlertSectionHeading({ id, alertCount }: SectionHeading) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" style={styles.heading}>
      <AppText role="heading" size={13} weight={600} color="textMuted">
        {t(`priceAlerts.sections.${id}`)}
      </AppText>
      {id === 'active' && (
        <AppText
          size={13}
          color="textMuted"
        >{`${alertCount} / ${MAX_ACTIVE_ALERT_COUNT}`}</AppText>
      )}
    </Row>
  );
}

function PriceAlertList() {
  const { t } = useTranslation();
  const list = usePriceAlertList();
  const hasAlerts = Boolean(list.data?.length);
  return (
    <LoadableList
      loadable={list}
      ListHeaderComponent={
        <Column gap={12}>
          <StaleBanner />
          {hasAlerts && <PermissionNotice />}
        </Column>
      }
      getItemType={item => (isSectionHeading(item) ? 'heading' : 'alert')}
      renderItem={({ item }) =>
        isSectionHeading(item) ? (
          <AlertSectionHeading {...item} />
        ) : (
          <PriceAlertRow alert={item} />
        )
      }
      emptyState={
        <EmptyState
          icon="bell-plus-outline"
          title={t('priceAlerts.emptyTitle')}
          message={t('priceAlerts.emptyMessage')}
          action={{
            label: t('priceAlerts.browseMarkets'),
            onPress: () => openTab('Markets'),
          }}
        />
      }
    />
  );
}

export function PriceAlertListScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('priceAlerts.title')} />}>
      <RequireSignIn
        icon="bell-ring-outline"
        message={t('priceAlerts.signInMessage')}
      >
        {() => <PriceAlertList />}
      </RequireSignIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16, paddingBottom: 4 },
});
