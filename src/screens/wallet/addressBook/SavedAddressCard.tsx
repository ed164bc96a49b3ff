import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AddressBookEntry } from '../../../../domain/transfers/types';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { TextButton } from '../../../components/TextButton';
import { useAsset } from '../../../hooks/useMarketData';
import { getMemoKind } from '../destination/memoKind';
import { SavedAddressSummary } from './SavedAddressSummary';

export function SavedAddressCard({
  entry,
  onDelete,
}: {
  entry: AddressBookEntry;
  onDelete: () => void;
}) {
  const { symbol, label } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memoKind = getMemoKind(useAsset(symbol));
  return (
    <Card style={styles.card}>
      <SavedAddressSummary entry={entry} memoKind={memoKind} />
      <Row justify="space-between">
        <TextButton
          color="textMuted"
          label={t('transfers.addressBook.delete')}
          accessibilityLabel={t('transfers.addressBook.deleteEntry', { label })}
          onPress={onDelete}
        />
        <Button
          compact
          variant="outline"
          label={t('wallet.actions.withdraw')}
          accessibilityLabel={t('transfers.addressBook.withdrawTo', { label })}
          onPress={() =>
            navigation.navigate('WithdrawalForm', {
              symbol,
              destination: entry,
            })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 4, marginBottom: 8 } });
