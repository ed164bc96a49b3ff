import { useTranslation } from 'react-i18next';
import { abbreviateAddress } from '../../../../domain/addresses/formatAddress';
import type { AddressBookEntry } from '../../../../domain/transfers/types';
import { AppText } from '../../../components/AppText';
import { InsetPanel } from '../../../components/Card';
import { CoinIcon } from '../../../components/CoinIcon';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import type { getMemoKind } from '../destination/memoKind';
import { describeOwner } from '../transfers/transferText';

interface SavedAddressSummaryProps {
  entry: AddressBookEntry;
  memoKind: ReturnType<typeof getMemoKind>;
}

export function SavedAddressSummary({
  entry,
  memoKind,
}: SavedAddressSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={12}>
        <CoinIcon symbol={entry.symbol} />
        <Column fill>
          <AppText size={16} weight={600}>
            {entry.label}
          </AppText>
          <AppText
            size={13}
            color="textMuted"
          >{`${entry.symbol} · ${describeOwner(t, entry.destinationOwner)}`}</AppText>
        </Column>
      </Row>
      <InsetPanel>
        <KeyValueRow
          monospace
          label={t('transfers.destination.address')}
          value={abbreviateAddress(entry.address)}
        />
        {entry.memo !== undefined && (
          <KeyValueRow
            monospace
            label={t(`transfers.${memoKind}.label`)}
            value={entry.memo}
          />
        )}
      </InsetPanel>
    </>
  );
}
