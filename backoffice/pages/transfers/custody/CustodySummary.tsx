import { formatAmount } from '../../../../domain/format/amounts';
import {
  MIN_COLD_STORAGE_PCT,
  isColdStorageLow,
  type CustodyReport,
} from '../../../../domain/transfers/custodyReport';
import { Columns, Inline } from '../../../components/Layout';
import { StatTile } from '../../../components/StatTile';
import { StatusChip } from '../../../components/StatusChip';

const VALUE_CAPTION = 'KRW, coins at last prices';

function ColdShare({ coldStoragePct }: { coldStoragePct: string }) {
  return (
    <Inline>
      {formatAmount(coldStoragePct, 2)}%
      {isColdStorageLow(coldStoragePct) ? (
        <StatusChip tone="error" label="Too low" />
      ) : (
        <StatusChip tone="success" label="Enough" />
      )}
    </Inline>
  );
}

export function CustodySummary({ report }: { report: CustodyReport }) {
  const { coldStoragePct } = report;
  return (
    <Columns>
      <StatTile
        label="In cold storage"
        value={
          coldStoragePct ? (
            <ColdShare coldStoragePct={coldStoragePct} />
          ) : (
            'No coins yet'
          )
        }
        caption={`At least ${MIN_COLD_STORAGE_PCT}% by value`}
      />
      <StatTile
        label="Hot wallets"
        value={formatAmount(report.hotValueKrw)}
        caption={VALUE_CAPTION}
      />
      <StatTile
        label="Cold wallets"
        value={formatAmount(report.coldValueKrw)}
        caption={VALUE_CAPTION}
      />
      <StatTile
        label="Owed to customers"
        value={formatAmount(report.liabilitiesValueKrw)}
        caption={VALUE_CAPTION}
      />
    </Columns>
  );
}
